// The Me tab: grouped rows, each opening its page beside the list or over it.
import { Empty, ListDetail, ListRow, RowGroup, ScrollBody } from '../../components/kit';
import { TabScreen } from '../../components/tab-screen';
import { useDetailRoute } from '../../hooks/use-app-navigation';
import { ME_GROUPS, type MePage } from './pages';

const PAGES = ME_GROUPS.flatMap((group) => group.pages);
const CHOOSE_A_PAGE = <Empty icon="user" tone="neutral" title="Me" message="Choose a page from the list." />;

function renderPage(id: string) {
  const Page = PAGES.find((page) => page.id === id)?.component;
  return Page ? <Page /> : CHOOSE_A_PAGE;
}

export function MeTab() {
  const route = useDetailRoute('page');
  const list = (
    <TabScreen title="Me">
      <ScrollBody>
        {ME_GROUPS.map(({ heading, pages }) => (
          <RowGroup key={heading} heading={heading}>
            {pages.map(({ id, title, icon, useValue }) => (
              <PageRow
                key={id}
                title={title}
                icon={icon}
                useValue={useValue}
                open={id === route.openId}
                onPress={() => route.open(id)}
              />
            ))}
          </RowGroup>
        ))}
      </ScrollBody>
    </TabScreen>
  );
  return <ListDetail route={route} list={list} renderDetail={renderPage} placeholder={CHOOSE_A_PAGE} />;
}

interface PageRowProps extends Pick<MePage, 'title' | 'icon' | 'useValue'> {
  open: boolean;
  onPress: () => void;
}

function PageRow({ useValue = () => undefined, ...row }: PageRowProps) {
  return <ListRow {...row} value={useValue()} />;
}
