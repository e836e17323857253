import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** `x` and `y` move the content before it is scaled. `width` and `height` are the frame's. */
type Viewport = Record<'scale' | 'x' | 'y' | 'width' | 'height', number>;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Limits the scale, and keeps the content's edges from moving into the frame. */
function clampViewport(viewport: Viewport): Viewport {
  const scale = clampValue(viewport.scale, 1, MAX_SCALE);
  const maxX = (viewport.width * (1 - 1 / scale)) / 2;
  const maxY = (viewport.height * (1 - 1 / scale)) / 2;
  return {
    ...viewport,
    scale,
    x: clampValue(viewport.x, -maxX, maxX),
    y: clampValue(viewport.y, -maxY, maxY),
  };
}

/** Fills its parent. A pinch or a double tap enlarges `children`, and a drag then moves them. */
export function PinchZoom({ children }: { children: ReactNode }): ReactElement {
  const [{ scale, x, y }, setViewport] = useState({ scale: 1, x: 0, y: 0, width: 0, height: 0 });

  const gesture = useMemo(() => {
    function updateViewport(getChange: (current: Viewport) => Partial<Viewport>): void {
      setViewport((current) => clampViewport({ ...current, ...getChange(current) }));
    }

    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) =>
        updateViewport((current) => ({ scale: current.scale * scaleChange })),
      );
    const drag = Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        updateViewport((current) => ({
          x: current.x + changeX / current.scale,
          y: current.y + changeY / current.scale,
        })),
      );
    const doubleTap = Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .onStart(() =>
        updateViewport((current) => ({ scale: current.scale > 1 ? 1 : DOUBLE_TAP_SCALE })),
      );
    return Gesture.Race(Gesture.Simultaneous(pinch, drag), doubleTap);
  }, []);

  return (
    // On Android, a modal lies outside the app's own gesture root.
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) =>
            setViewport({ scale: 1, x: 0, y: 0, width: layout.width, height: layout.height })
          }
          style={styles.frame}
        >
          <View
            style={[
              styles.content,
              { transform: [{ scale }, { translateX: x }, { translateY: y }] },
            ]}
          >
            {children}
          </View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  // A browser would otherwise start dragging the picture as a file.
  content: { flex: 1, pointerEvents: 'none' },
});
