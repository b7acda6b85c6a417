// Actions on the text of questions, offered both for a selection and for everything that a list shows.
import type { MenuAction } from '../../../components/kit';
import { ExportSheet } from '../../../components/export-sheet';
import type { Chosen } from '../browser/use-selection';
import type { OpenSheet } from '../use-sheet';
import { AiEditSheet } from './ai-edit-sheet';
import { ReplaceSheet } from './replace-sheet';

/** `name` says what they are, such as their bank or folder. */
export function useTextActions(chosen: Chosen, name: string, openSheet: OpenSheet): MenuAction[] {
  return [
    {
      label: 'Find and replace',
      icon: 'search',
      onPress: () => openSheet((close) => <ReplaceSheet chosen={chosen} onClose={close} />),
    },
    {
      label: 'AI edit',
      icon: 'sparkles',
      onPress: () => openSheet((close) => <AiEditSheet chosen={chosen} onClose={close} />),
    },
    {
      label: 'Share or print',
      icon: 'share',
      onPress: () =>
        openSheet((close) => <ExportSheet name={name} selection={chosen.selection} onClose={close} />),
    },
  ];
}
