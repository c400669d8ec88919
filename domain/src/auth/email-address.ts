import * as z from 'zod';

const MAX_EMAIL_ADDRESS_LENGTH = 254;
const INVALID_ADDRESS_MESSAGE = 'Enter one full e-mail address.';

/**
 * One bare address, trimmed and in lower case. A `+` alias is refused because it would give one
 * mailbox any number of accounts.
 */
export const emailAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your university e-mail address.')
  .max(MAX_EMAIL_ADDRESS_LENGTH, INVALID_ADDRESS_MESSAGE)
  .pipe(z.email(INVALID_ADDRESS_MESSAGE))
  .refine((email) => !email.includes('+'), 'Use your address without the “+” part.');

/** The match is exact: a suffix match would admit subdomains and look-alike domains. */
export function isUniversityAddress(email: string, universityDomains: string[]): boolean {
  return universityDomains.includes(email.slice(email.lastIndexOf('@') + 1));
}
