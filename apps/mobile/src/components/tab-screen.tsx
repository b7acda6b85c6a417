// The frame of a tab's list.
import { Screen, type ScreenFrameProps } from './screen';

export function TabScreen(props: Omit<ScreenFrameProps, 'leading' | 'onBack'>) {
  return <Screen {...props} />;
}
