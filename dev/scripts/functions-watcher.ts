import { BUILD_OPTIONS } from '@quadhop/backend/scripts/functions-bundle';
import { context as createBuildContext } from 'esbuild';

import { registerCleanup } from './script-lifecycle';

/** Rebuilds the functions bundle when its source changes. The emulator reloads it. */
export async function watchFunctions(): Promise<void> {
  const buildContext = await createBuildContext(BUILD_OPTIONS);
  registerCleanup(() => buildContext.dispose());
  await buildContext.watch();
}
