import type { ErrorMessages } from '../errors/error-details';

export const TRANSIT_ERROR_MESSAGES = {
  arrivalsUnavailable: 'Arrivals unavailable',
  tripNotFound: 'This trip is no longer running.',
} satisfies ErrorMessages;
