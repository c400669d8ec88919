/** A cell of the venue CSV that cannot be read. Its message is reported with the row number. */
export class InvalidValueError extends Error {
  override readonly name = 'InvalidValueError';
}
