import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../use-services';

/** Stops the phone from sleeping while the calling screen is in front. */
export function useKeepAwake(): void {
  const { display } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? display.keepAwake() : undefined), [display, isFocused]);
}

export function useFullBrightness(isEnabled: boolean): void {
  const { display } = useServices();
  const isActive = useIsFocused() && isEnabled;
  useEffect(() => (isActive ? display.maximizeBrightness() : undefined), [display, isActive]);
}
