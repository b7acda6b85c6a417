// An image over the whole screen. Pinch, double-tap or use the buttons to zoom, and drag to move.
import { useRef, useEffect } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { moveFocusInto } from '../../device/dismiss';
import { PALETTES, radius, space, themedStyles } from '../../theme';
import { IconButton } from '../button';
import { Layer } from '../layers';
import { Row } from '../layout';
import { useImageSize } from './use-image-size';

const MAX_ZOOM = 8;
const ZOOM_STEP = 2;

function within(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

interface ImageViewerProps {
  uri: string;
  label: string;
  onClose: () => void;
}

export function ImageViewer(props: ImageViewerProps) {
  return (
    <Layer onDismiss={props.onClose}>
      <ZoomableImage {...props} />
    </Layer>
  );
}

function ZoomableImage({ uri, label, onClose }: ImageViewerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const frame = useRef<View>(null);
  const natural = useImageSize(uri) ?? screen;
  const fit = Math.min(screen.width / natural.width, screen.height / natural.height);
  const [width, height] = [natural.width * fit, natural.height * fit];
  const [screenWidth, screenHeight] = [screen.width, screen.height];
  const zoom = useSharedValue(1);
  const dragged = useSharedValue({ x: 0, y: 0 });

  useEffect(() => void (frame.current && moveFocusInto(frame.current)), []);

  /** Keeps the image's edges from coming inside the screen's. */
  const held = ({ x, y }: { x: number; y: number }) => {
    'worklet';
    const spareX = Math.max(0, (width * zoom.get() - screenWidth) / 2);
    const spareY = Math.max(0, (height * zoom.get() - screenHeight) / 2);
    return { x: within(x, -spareX, spareX), y: within(y, -spareY, spareY) };
  };
  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => zoom.set(within(zoom.get() * scaleChange, 1, MAX_ZOOM))),
    Gesture.Pan().onChange(({ changeX, changeY }) =>
      dragged.set(held({ x: dragged.get().x + changeX, y: dragged.get().y + changeY })),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => zoom.set(withTiming(zoom.get() > 1 ? 1 : ZOOM_STEP))),
  );
  const placement = useAnimatedStyle(() => {
    const { x, y } = held(dragged.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom.get() }] };
  });
  const zoomBy = (factor: number) => zoom.set(withTiming(within(zoom.get() * factor, 1, MAX_ZOOM)));

  return (
    <View ref={frame} role="dialog" aria-modal aria-label={label} tabIndex={-1} style={styles.frame}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={styles.stage}>
          <Animated.View style={placement}>
            <Image
              source={{ uri }}
              alt={label}
              aria-label={label}
              style={[styles.paper, { width, height }]}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row
        gap="none"
        style={[styles.controls, { top: insets.top + space.sm, right: insets.right + space.sm }]}
      >
        <IconButton icon="minus" label="Zoom out" color="text" onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <IconButton icon="add" label="Zoom in" color="text" onPress={() => zoomBy(ZOOM_STEP)} />
        <IconButton icon="close" label="Close" color="text" onPress={onClose} />
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: PALETTES.dark.page },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  paper: { backgroundColor: PALETTES.light.card },
  controls: { position: 'absolute', borderRadius: radius.card, backgroundColor: colors.raised },
}));
