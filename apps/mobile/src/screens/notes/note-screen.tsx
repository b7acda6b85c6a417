// A note over whatever opened it, such as a practice run or a question.
import type { ScreenProps } from '../../routes';
import { NoteEditor } from './note-editor';

export function NoteScreen({ route: { params }, navigation }: ScreenProps<'Note'>) {
  return (
    <NoteEditor
      key={params.note}
      openKey={params.note}
      onMove={(note) => navigation.setParams({ note })}
      onClose={navigation.goBack}
    />
  );
}
