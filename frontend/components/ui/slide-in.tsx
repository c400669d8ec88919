import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';

import { useIsReducedMotion } from '../../hooks/use-device';

const DURATION_MS = 200;
const DISTANCE = 32;

/** Rises into place when it mounts, unless the member prefers reduced motion. */
export function SlideIn({ style, ...viewProps }: ViewProps): ReactElement {
  const isReducedMotion = useIsReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isReducedMotion ? 0 : DISTANCE));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...viewProps} />;
}
