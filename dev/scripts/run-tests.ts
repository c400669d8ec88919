import { Argument, program } from 'commander';

import { assertStackCanStart, TEST_STACK_OPTIONS } from './backend-stack';
import { runAllSteps } from './child-processes';
import { getChromiumPath } from './prerequisites';
import { runScript } from './script-lifecycle';
import { runBrowserTests, runEmulatorTests, runJest, runVitest } from './test-runners';

const SUITES = {
  unit: (filters: string[]) => runVitest('unit', filters),
  app: runJest,
  emulator: (filters: string[]) => runEmulatorTests('emulator', filters),
  e2e: (filters: string[]) => runBrowserTests(['tests', 'screens'], filters),
};
type SuiteName = keyof typeof SUITES;
const SUITE_NAMES = Object.keys(SUITES) as SuiteName[];

runScript(async () => {
  program
    .name('npm test --')
    .addArgument(new Argument('[suite]', 'the only suite to run').choices(SUITE_NAMES))
    .argument('[filters...]', 'arguments for that suite’s test runner')
    .allowUnknownOption()
    .parse();
  const [suiteName, filters] = program.processedArgs as [SuiteName | undefined, string[]];
  const suiteNames = suiteName ? [suiteName] : SUITE_NAMES;

  if (suiteNames.includes('e2e')) getChromiumPath();
  if (suiteNames.includes('e2e') || suiteNames.includes('emulator')) {
    await assertStackCanStart(TEST_STACK_OPTIONS);
  }
  await runAllSteps(suiteNames.map((name) => () => SUITES[name](filters)));
  console.log(`\nPassed: ${suiteNames.join(', ')}`);
});
