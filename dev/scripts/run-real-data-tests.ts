import { assertStackCanStart, TEST_STACK_OPTIONS } from './backend-stack';
import { assertRealDataAvailable } from './prerequisites';
import { runScript } from './script-lifecycle';
import { runEmulatorTests } from './test-runners';

runScript(async () => {
  assertRealDataAvailable();
  await assertStackCanStart(TEST_STACK_OPTIONS);
  await runEmulatorTests('real-data', process.argv.slice(2));
});
