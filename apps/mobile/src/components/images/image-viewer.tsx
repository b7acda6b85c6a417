// An image over the whole screen. Pinch, double-tap or use the buttons to zoom, and drag to move.
import { useEffect, useRef } from 'react';
import { Image, Platform, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { moveFocusInto } from '../../device/dismiss';
import { PALETTES, radius, space, themedStyles } from '../../theme';
import { IconButton } from '../kit/button';
import { Layer } from '../kit/layers';
import { Row } from '../kit/layout';
import { useImageSize } from './use-image-size';
import { useZoom } from './use-zoom';

const NO_PAGE_ZOOM = Platform.OS === 'web' && ({ touchAction: 'none' } as ViewStyle);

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
  const size = { width: natural.width * fit, height: natural.height * fit };
  const { handlers, transform, zoomIn, zoomOut } = useZoom(size, screen);

  useEffect(() => void (frame.current && moveFocusInto(frame.current)), []);

  return (
    <View ref={frame} role="dialog" aria-modal aria-label={label} tabIndex={-1} style={styles.frame}>
      <View {...handlers} style={[styles.stage, NO_PAGE_ZOOM]}>
        <Image source={{ uri }} alt={label} aria-label={label} style={[styles.paper, size, { transform }]} />
      </View>
      <Row
        gap="none"
        style={[styles.controls, { top: insets.top + space.sm, right: insets.right + space.sm }]}
      >
        <IconButton icon="minus" label="Zoom out" color="text" onPress={zoomOut} />
        <IconButton icon="add" label="Zoom in" color="text" onPress={zoomIn} />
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
