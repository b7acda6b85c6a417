// The Library tab: the workspace's banks, the questions of the one that is open, and the one that is being read.
import { Empty, ListDetail } from '../../components/kit';
import { useDetailRoute } from '../../hooks/use-app-navigation';
import { useWorkspace } from '../../stores/workspaces';
import { BankDetail } from './bank-detail';
import { BankList } from './banks/bank-list';

const CHOOSE_A_BANK = (
  <Empty
    icon="library"
    tone="neutral"
    title="No bank open"
    message="Choose one from the list to see its questions."
  />
);

export function LibraryTab() {
  const route = useDetailRoute<number>('bankId');
  const reading = useDetailRoute<number>('readId', 'bankId');
  const { bankCount } = useWorkspace();
  return (
    <ListDetail
      route={route}
      list={<BankList route={route} />}
      renderDetail={(bankId) => <BankDetail bankId={bankId} route={route} reading={reading} />}
      detailAlone={reading.openId !== undefined}
      placeholder={bankCount > 0 && CHOOSE_A_BANK}
    />
  );
}
