// The system's text size, and the limits on it where text cannot scroll away.
import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

const LIMITS = {
  /** Headers, tabs, toolbars and segments, which iOS holds back too. */
  bar: 1.4,
  /** Footers, filters and toasts, which would leave no room for content. It is Android's largest size. */
  pinned: 2,
};

const TextScaleContext = createContext<{ scale: number; limit?: number }>({ scale: 1 });

/** `scale` is how many times its usual size text is drawn here. */
export const useTextScale = () => useContext(TextScaleContext);

export function TextScale({ within, children }: { within?: keyof typeof LIMITS; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const value = useMemo(() => {
    const limit = within && LIMITS[within];
    return { scale: Math.max(1, Math.min(fontScale, limit ?? Infinity)), limit };
  }, [fontScale, within]);
  return <TextScaleContext value={value}>{children}</TextScaleContext>;
}
