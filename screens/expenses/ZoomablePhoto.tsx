import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { ReactElement } from 'react';
import { useServices } from '../../context/useServices';
import {
  FITTED_ZOOM,
  limitZoom,
  scaleZoom,
} from '../../data/expenses/photoZoom';

const DOUBLE_TAP_SCALE = 2.5;
const MAXIMUM_TAP_DISTANCE = 10;

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1 },
});

type Props = { uri: string; accessibilityLabel: string };

/** Zooms on a pinch or a double tap. A ScrollView would zoom only on iOS. */
export default function ZoomablePhoto({
  uri,
  accessibilityLabel,
}: Props): ReactElement {
  const { logError } = useServices();
  const [aspectRatio, setAspectRatio] = useState(1);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const zoom = useSharedValue(FITTED_ZOOM);

  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(width / height),
      logError,
    );
  }, [uri, logError]);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX, y: focalY };
      const scaled = scaleZoom(zoom.get(), scaleChange, focus, frame);
      zoom.set(limitZoom(scaled, aspectRatio, frame));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      const moved = { scale, x: x + changeX, y: y + changeY };
      zoom.set(limitZoom(moved, aspectRatio, frame));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAXIMUM_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      const scaled =
        zoom.get().scale > 1
          ? FITTED_ZOOM
          : scaleZoom(FITTED_ZOOM, DOUBLE_TAP_SCALE, { x, y }, frame);
      zoom.set(withTiming(limitZoom(scaled, aspectRatio, frame)));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        style={styles.frame}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        <Animated.Image
          accessible
          accessibilityLabel={accessibilityLabel}
          source={{ uri }}
          resizeMode="contain"
          // Android would otherwise decode the photo at the size of the view.
          resizeMethod="none"
          style={[styles.photo, zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
}
