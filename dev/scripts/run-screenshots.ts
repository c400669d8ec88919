import { assertStackCanStart, TEST_STACK_OPTIONS } from './backend-stack';
import { getChromiumPath } from './prerequisites';
import { runScript } from './script-lifecycle';
import { runBrowserTests } from './test-runners';

runScript(async () => {
  getChromiumPath();
  await assertStackCanStart(TEST_STACK_OPTIONS);
  process.env.SCREENSHOT_VARIANTS ??= 'all';
  process.env.SCREENSHOT_SCALE ??= '2';
  await runBrowserTests(['screens'], process.argv.slice(2));
  console.log('\nThe screenshots are in e2e/screenshots.');
});
