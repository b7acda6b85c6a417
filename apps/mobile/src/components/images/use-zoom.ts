// Pinching, dragging and double-tapping, on React Native's own touch handling to keep the first load small.
import { useRef, useState } from 'react';
import type { GestureResponderEvent, ImageSize, ViewProps } from 'react-native';

const MAX_ZOOM = 8;
const ZOOM_STEP = 2;
const DOUBLE_TAP_MS = 300;
const TAP_SLOP = 10;

const within = (value: number, least: number, most: number) => Math.min(most, Math.max(least, value));

/** The middle of the fingers, and how far apart they are. */
function gripOf({ nativeEvent }: GestureResponderEvent) {
  const [a = nativeEvent, b = a] = nativeEvent.touches;
  const spread = Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY);
  return { x: (a.pageX + b.pageX) / 2, y: (a.pageY + b.pageY) / 2, spread };
}

/** `image` is its size when it just fits `screen`, in whose middle it starts. */
export function useZoom(image: ImageSize, screen: ImageSize) {
  const [view, setView] = useState({ x: 0, y: 0, scale: 1 });
  const touch = useRef({ grip: { x: 0, y: 0, spread: 0 }, travelled: 0, tappedAt: 0 });
  const middle = { x: screen.width / 2, y: screen.height / 2 };

  /** Zooms while the part of the image that was at `from` goes to `to`, as far as its edges allow. */
  const zoom = (factor: number, from = middle, to = from) =>
    setView((old) => {
      const scale = within(old.scale * factor, 1, MAX_ZOOM);
      const along = (axis: 'x' | 'y', side: keyof ImageSize) => {
        const spare = Math.max(0, (image[side] * scale - screen[side]) / 2);
        const reach = ((from[axis] - middle[axis] - old[axis]) * scale) / old.scale;
        return within(to[axis] - middle[axis] - reach, -spare, spare);
      };
      return { x: along('x', 'width'), y: along('y', 'height'), scale };
    });

  const handlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      touch.current = { ...touch.current, grip: gripOf(event), travelled: 0 };
    },
    onResponderMove(event) {
      const [from, to] = [touch.current.grip, gripOf(event)];
      touch.current.grip = to;
      touch.current.travelled += Math.hypot(to.x - from.x, to.y - from.y) + to.spread;
      // The middle jumps when a finger lands or lifts.
      if (from.spread > 0 === to.spread > 0) zoom(to.spread / from.spread || 1, from, to);
    },
    onResponderRelease({ nativeEvent: { timestamp } }) {
      const { grip, travelled, tappedAt } = touch.current;
      const isSecondTap = travelled < TAP_SLOP && timestamp - tappedAt < DOUBLE_TAP_MS;
      if (isSecondTap) zoom(view.scale > 1 ? 0 : ZOOM_STEP, grip);
      touch.current.tappedAt = travelled < TAP_SLOP && !isSecondTap ? timestamp : 0;
    },
  };

  return {
    handlers,
    transform: [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }],
    zoomIn: () => zoom(ZOOM_STEP),
    zoomOut: () => zoom(1 / ZOOM_STEP),
  };
}
