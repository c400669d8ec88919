import { configDefaults, defineConfig } from 'vitest/config';

const EMULATOR_TESTS = '{backend,dev}/**/*.emulator.test.ts';
const REAL_DATA_TESTS = '{domain,backend,dev}/**/*.real-data.test.ts';
const SLOW_TEST_TIMEOUTS = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    env: {
      FIRESTORE_EMULATOR_HOST: '127.0.0.1:8080',
      FIREBASE_AUTH_EMULATOR_HOST: '127.0.0.1:9099',
      METADATA_SERVER_DETECTION: 'none',
    },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{domain,backend,dev}/**/*.test.ts'],
          exclude: [...configDefaults.exclude, EMULATOR_TESTS, REAL_DATA_TESTS],
          testTimeout: 30_000,
        },
      },
      {
        extends: true,
        test: { name: 'emulator', include: [EMULATOR_TESTS], ...SLOW_TEST_TIMEOUTS },
      },
      {
        extends: true,
        test: { name: 'real-data', include: [REAL_DATA_TESTS], ...SLOW_TEST_TIMEOUTS },
      },
    ],
  },
});
