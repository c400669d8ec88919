/** The campus that this deployment serves. The app and the functions both read these values. */
export const CAMPUS = {
  name: 'Stanford',
  timeZone: 'America/Los_Angeles',
  center: { lat: 37.4275, lng: -122.1697 },
} as const;

export const FUNCTIONS_REGION = 'us-west1';
