import { useEffect, useState } from 'react';
import { PixelRatio, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '@/components/ui/app-text';
import { FigureView } from '@/components/content/figure-view';
import { GUTTER } from '@/constants/layout';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { createThemedStyles } from '@/hooks/use-theme';
import { getRasterScale, type Figure } from '@/typesetting/figure';

const MAX_ZOOM = 3;
const DOUBLE_TAP_ZOOM = 2;

export function clampZoom(zoom: number): number {
  'worklet';
  return clamp(zoom, 1, MAX_ZOOM);
}

/** Limits a pan offset so that the figure's edge never leaves the viewport's edge. */
function clampOffset(offset: number, figureSize: number, viewportSize: number): number {
  'worklet';
  const limit = Math.max(0, (figureSize - viewportSize) / 2 + GUTTER);
  return clamp(offset, -limit, limit);
}

interface ZoomableFigureProps {
  figure: Figure;
  zoom: number;
  onZoomChange: (zoom: number) => void;
}

/** The figure is laid out once, larger than it first appears so that it stays sharp. Zooming changes only its transform. */
export function ZoomableFigure({ figure, zoom, onZoomChange }: ZoomableFigureProps) {
  const styles = useStyles();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const liveZoom = useSharedValue(zoom);
  const offset = useSharedValue({ x: 0, y: 0 });
  const [, , figureWidth, figureHeight] = figure.viewBox;
  const fitScale = Math.max(
    0,
    Math.min((viewport.width - 2 * GUTTER) / figureWidth, (viewport.height - 2 * GUTTER) / figureHeight),
  );
  const [width, height] = [figureWidth * fitScale, figureHeight * fitScale];
  const rasterScale = getRasterScale(width, height, PixelRatio.get());

  useEffect(() => liveZoom.set(zoom), [liveZoom, zoom]);

  const visibleOffset = useDerivedValue(() => ({
    x: clampOffset(offset.get().x, width * liveZoom.get(), viewport.width),
    y: clampOffset(offset.get().y, height * liveZoom.get(), viewport.height),
  }));

  /** Keeps the point under the fingers still. */
  const zoomAround = (nextZoom: number, focalX: number, focalY: number) => {
    'worklet';
    const { x, y } = visibleOffset.get();
    const growth = nextZoom / liveZoom.get() - 1;
    offset.set({
      x: x + (x + viewport.width / 2 - focalX) * growth,
      y: y + (y + viewport.height / 2 - focalY) * growth,
    });
    liveZoom.set(nextZoom);
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoomAround(clampZoom(liveZoom.get() * scaleChange), focalX, focalY),
    )
    .onEnd(() => scheduleOnRN(onZoomChange, liveZoom.get()));
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const { x, y } = visibleOffset.get();
    offset.set({ x: x + changeX, y: y + changeY });
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(GUTTER)
    .onStart(({ x, y }) => {
      zoomAround(zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, x, y);
      scheduleOnRN(onZoomChange, liveZoom.get());
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: visibleOffset.get().x },
      { translateY: visibleOffset.get().y },
      { scale: liveZoom.get() / rasterScale },
    ],
  }));

  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View
          collapsable={false}
          style={styles.viewport}
          onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        >
          <Animated.View
            testID="diagram"
            accessible
            role="img"
            aria-label={figure.alt}
            style={[
              styles.figure,
              { width: width * rasterScale, height: height * rasterScale },
              animatedStyle,
            ]}
          >
            <FigureView figure={figure} />
          </Animated.View>
        </View>
      </GestureDetector>
      <AppText variant="caption" color="inkMuted" centered style={styles.hint}>
        {QUIZ_TEXT.diagram.hint}
      </AppText>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.surface },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  figure: { position: 'absolute' },
  hint: { padding: 8 },
}));
