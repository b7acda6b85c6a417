// The Notes tab.
import { Empty, TabScreen } from '../../components';

export function NotesTab() {
  return (
    <TabScreen title="Notes">
      <Empty icon="note" title="No notes yet" />
    </TabScreen>
  );
}
