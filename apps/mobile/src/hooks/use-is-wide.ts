// Whether there is room for a list and its detail side by side.
import { useWindowDimensions } from 'react-native';

export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  // The height leaves out phones on their side.
  return width >= 740 && height >= 480;
}
