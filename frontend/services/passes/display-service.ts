import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

import type { DisplayService } from './pass-services';

let keepAwakeCount = 0;
let originalBrightness: number | null = null;
let lastChange: Promise<unknown> = Promise.resolve();

/** Changes run in order, so that a restore never precedes its raise. A failure is only cosmetic. */
function enqueueChange(applyChange: () => Promise<void>): void {
  lastChange = lastChange.then(applyChange).catch(console.warn);
}

async function raiseBrightness(): Promise<void> {
  originalBrightness ??= await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

async function restoreBrightness(): Promise<void> {
  if (originalBrightness === null) return;
  if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
  else await Brightness.setBrightnessAsync(originalBrightness);
  originalBrightness = null;
}

export const displayService: DisplayService = {
  keepAwake() {
    keepAwakeCount += 1;
    const tag = `display-${keepAwakeCount}`;
    enqueueChange(() => activateKeepAwakeAsync(tag));
    return () => enqueueChange(() => deactivateKeepAwake(tag));
  },
  maximizeBrightness() {
    enqueueChange(raiseBrightness);
    // On iOS the brightness is system-wide, so it is restored as soon as the app becomes inactive.
    const subscription = AppState.addEventListener('change', (status) =>
      enqueueChange(status === 'active' ? raiseBrightness : restoreBrightness),
    );
    return () => {
      subscription.remove();
      enqueueChange(restoreBrightness);
    };
  },
};
