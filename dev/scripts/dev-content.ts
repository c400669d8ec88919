import { PROJECT_ID } from '../addresses';
import { TEST_LOGINS } from '../sample-data/test-logins';

const DEV_MODULE_PATTERN =
  /^\/?(dev|e2e|benchmarks|(frontend|backend\/src|domain\/src)\/testing)\//;

const DEV_STRINGS = [
  PROJECT_ID,
  ...Object.values(TEST_LOGINS).flatMap(({ email, displayName }) => [email, displayName]),
];

/** Returns those of `modulePaths`, relative to the repository, that must not be in production. */
export function findDevModules(modulePaths: string[]): string[] {
  return modulePaths.filter((modulePath) => DEV_MODULE_PATTERN.test(modulePath));
}

/** Returns the emulator project id and the test logins' details that occur in `bundle`. */
export function findDevStrings(bundle: Buffer): string[] {
  return DEV_STRINGS.filter((text) => bundle.includes(text));
}
