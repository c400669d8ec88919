/** Values that the user-facing sentence needs, such as `{ rsvpCount: 14 }`. */
export type ErrorDetails = Record<string, string | number>;

/** Maps error codes to the sentence that the user reads. */
export type ErrorMessages = Record<string, string | ((details: ErrorDetails) => string)>;
