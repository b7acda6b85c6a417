// A note over whatever opened it, such as a practice run or a question.
import type { ScreenProps } from '../../routes';
import { NotePane } from './note-pane';

export function NoteScreen({ route: { params }, navigation }: ScreenProps<'Note'>) {
  return (
    <NotePane
      key={params.note}
      openKey={params.note}
      onMove={(note) => navigation.setParams({ note })}
      onClose={navigation.goBack}
    />
  );
}
