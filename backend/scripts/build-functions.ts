import { buildFunctions } from './functions-bundle';

buildFunctions().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
