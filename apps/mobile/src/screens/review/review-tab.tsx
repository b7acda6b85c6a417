// The Review tab.
import { Empty, TabScreen } from '../../components';

export function ReviewTab() {
  return (
    <TabScreen title="Review">
      <Empty icon="review" title="Nothing to review" />
    </TabScreen>
  );
}
