// Which part of a long page is on screen, and the scale that it is shown at.
import { PAGE_WIDTH } from '@aqb/domain';
import { useRef, useState } from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import type { KeyboardAwareScrollViewRef } from '../../../device/keyboard';

/** In page units. Ink is drawn this far beyond the screen, and looked at again after scrolling this far. */
const STEP = 500;

export function usePageWindow() {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const offset = useRef(0);
  const [page, setPage] = useState({ y: 0, scale: 0 });
  const [step, setStep] = useState(0);
  const { height } = useWindowDimensions();
  const { scale } = page;
  const topInView = () => (offset.current - page.y) / scale;

  return {
    scroller,
    scale,
    topInView,
    near: { top: (step - 1) * STEP, bottom: (step + 2) * STEP + height / scale },
    onPageLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      // A screen that is covered by another has no width.
      if (layout.width === 0) return;
      const shownAt = Math.round(layout.width) / PAGE_WIDTH;
      setPage({ y: layout.y, scale: shownAt });
      setStep(Math.floor((offset.current - layout.y) / shownAt / STEP));
    },
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      offset.current = nativeEvent.contentOffset.y;
      setStep(Math.floor(topInView() / STEP));
    },
    /** Scrolls to a place on the page, unless it is in the screen's upper half, which no toolbar covers. */
    reveal(y: number) {
      const place = page.y + y * scale;
      if (place - offset.current > height / 2) scroller.current?.scrollTo({ y: place - height / 4 });
    },
    // Measured from where it began, since a phone reports each new offset a few frames late.
    startScroll() {
      const from = offset.current;
      return (distance: number) => scroller.current?.scrollTo({ y: from + distance, animated: false });
    },
  };
}
