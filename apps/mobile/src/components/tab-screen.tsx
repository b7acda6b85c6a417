// The frame of a tab's list, with the workspace switcher in its header.
import { Screen, type ScreenFrameProps } from './kit/screen';
import { WorkspaceSwitcher } from './workspace-switcher';

export function TabScreen(props: Omit<ScreenFrameProps, 'leading' | 'onBack'>) {
  return <Screen {...props} leading={<WorkspaceSwitcher />} />;
}
