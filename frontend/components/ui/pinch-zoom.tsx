import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 4;

function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Lets the member pinch and drag full-screen content. */
export function PinchZoom({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function updateView(scaleChange: number, changeX: number, changeY: number): void {
    'worklet';
    const { scale, x, y } = view.get();
    const nextScale = Math.min(Math.max(scale * scaleChange, 1), MAX_SCALE);
    view.set({
      scale: nextScale,
      x: clampOffset(x + changeX, width, nextScale),
      y: clampOffset(y + changeY, height, nextScale),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => updateView(scaleChange, 0, 0)),
    Gesture.Pan().onChange(({ changeX, changeY }) => updateView(1, changeX, changeY)),
  );
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
