// A page with a frame over it, which a drag draws anew or pulls by a corner.
import type { Box } from '@aqb/formats';
import { useRef, useState } from 'react';
import { type GestureResponderEvent, Image, StyleSheet, View } from 'react-native';

import { space, themedStyles, TOUCH_TARGET } from '../../../theme';

export interface PagePicture {
  uri: string;
  width: number;
  height: number;
}

type Point = readonly [x: number, y: number];

/** A share of the page. Less is a tap or a slip. */
const SMALLEST_SIDE = 0.015;
const HANDLE = 12;

const withinPage = (share: number) => Math.min(1, Math.max(0, share));

/** The corner at `3 - place` is the opposite one. */
const cornersOf = ({ left, top, right, bottom }: Box): Point[] => [
  [left, top],
  [right, top],
  [left, bottom],
  [right, bottom],
];

interface CropFrameProps {
  picture: PagePicture;
  crop: Box;
  onChange: (crop: Box) => void;
}

export function CropFrame({ picture, crop, onChange }: CropFrameProps) {
  const styles = useStyles();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const scale = Math.min(room.width / picture.width, room.height / picture.height);
  const [width, height] = [picture.width * scale, picture.height * scale];
  const drag = useRef<{ fixed: Point; moving: Point; finger: Point }>(undefined);

  function begin({ nativeEvent: { locationX, locationY, pageX, pageY } }: GestureResponderEvent) {
    const touched: Point = [locationX / width, locationY / height];
    const corners = cornersOf(crop);
    const distances = corners.map(([x, y]) => Math.hypot(x * width - locationX, y * height - locationY));
    const nearest = distances.indexOf(Math.min(...distances, TOUCH_TARGET / 2));
    drag.current = {
      moving: corners[nearest] ?? touched,
      fixed: corners[3 - nearest] ?? touched,
      finger: [pageX, pageY],
    };
    // Keeps the touch from the views around it on Android.
    return true;
  }

  function follow({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    if (!drag.current) return;
    const { fixed, moving, finger } = drag.current;
    const xs = [fixed[0], moving[0] + (pageX - finger[0]) / width].map(withinPage);
    const ys = [fixed[1], moving[1] + (pageY - finger[1]) / height].map(withinPage);
    const next = {
      left: Math.min(...xs),
      top: Math.min(...ys),
      right: Math.max(...xs),
      bottom: Math.max(...ys),
    };
    if (Math.min(next.right - next.left, next.bottom - next.top) >= SMALLEST_SIDE) onChange(next);
  }

  const [left, top, right, bottom] = [
    crop.left * width,
    crop.top * height,
    (1 - crop.right) * width,
    (1 - crop.bottom) * height,
  ];
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <View
        role="img"
        aria-label="The page, with the part to crop framed"
        style={[styles.page, { width, height }]}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={begin}
        onResponderMove={follow}
      >
        <Image source={{ uri: picture.uri }} style={StyleSheet.absoluteFill} />
        <View
          style={[
            styles.shade,
            {
              borderLeftWidth: left,
              borderTopWidth: top,
              borderRightWidth: right,
              borderBottomWidth: bottom,
            },
          ]}
        />
        <View style={[styles.frame, { left, top, right, bottom }]} />
        {cornersOf(crop).map(([x, y], corner) => (
          <View
            key={corner}
            style={[styles.handle, { left: x * width - HANDLE / 2, top: y * height - HANDLE / 2 }]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  room: {
    flex: 1,
    marginHorizontal: space.md,
    marginTop: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // A touch is always the page's own, so that its place is measured from the page's corner.
  page: { pointerEvents: 'box-only', touchAction: 'none', userSelect: 'none' },
  shade: { position: 'absolute', inset: 0, borderColor: tones.neutral.vivid, opacity: 0.35 },
  frame: { position: 'absolute', borderWidth: 1.5, borderColor: tones.accent.vivid },
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    borderRadius: HANDLE / 2,
    backgroundColor: tones.accent.vivid,
  },
}));
