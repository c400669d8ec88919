import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { useIsReducedMotion } from '../../hooks/use-device';
import { useTheme } from '../../styles/theme';
import { RADII } from '../../styles/tokens';

const PULSE_DURATION_MS = 700;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height,
  radius = RADII.tag,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.skeleton }} />;
}

interface SkeletonGroupProps {
  /** What a screen reader announces, such as "Loading events". */
  label: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses the skeletons inside it, and presents them as one progress indicator. */
export function SkeletonGroup({ label, children, style }: SkeletonGroupProps): ReactElement {
  const isReducedMotion = useIsReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isReducedMotion) return;
    const steps = [0.55, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, isReducedMotion]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[style, { opacity }]}>
      {children}
    </Animated.View>
  );
}
