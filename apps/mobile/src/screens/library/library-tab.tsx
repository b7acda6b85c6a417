// The Library tab.
import { Empty, TabScreen } from '../../components';

export function LibraryTab() {
  return (
    <TabScreen title="Library">
      <Empty icon="library" title="No banks yet" />
    </TabScreen>
  );
}
