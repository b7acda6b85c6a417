// Actions on the text of questions, offered both for a selection and for everything that a list shows.
import type { MenuAction } from '../../../components';
import type { Chosen } from '../browser/use-selection';
import type { OpenSheet } from '../use-sheet';
import { ReplaceSheet } from './replace-sheet';

export function useTextActions(
  chosen: Chosen,
  _name: string | undefined,
  openSheet: OpenSheet,
): MenuAction[] {
  return [
    {
      label: 'Find and replace',
      icon: 'search',
      onPress: () => openSheet((close) => <ReplaceSheet chosen={chosen} onClose={close} />),
    },
  ];
}
