// The banks of the current workspace.
import { counted } from '@aqb/domain';
import { type BankSort, type BankSummary, listBanks } from '@aqb/storage';
import { parseISO } from 'date-fns/parseISO';

import {
  ActionMenu,
  Button,
  Card,
  Column,
  dayLabel,
  Empty,
  Icon,
  type MenuAction,
  PagedList,
  Row,
  Tappable,
  Text,
  TextScale,
} from '../../../components/kit';
import { TabScreen } from '../../../components/tab-screen';
import { UnfinishedRuns } from '../../../components/attempts';
import { useAppNavigation, type DetailRoute } from '../../../hooks/use-app-navigation';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { ALL_BANKS } from '../../../routes';
import { useLibraryView } from '../../../stores/library';
import { useWorkspace } from '../../../stores/workspaces';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../../theme';
import { RecentChanges } from '../recent-changes';
import { SortMenu } from '../sort-menu';
import { TagManager } from '../tags/tag-manager';
import { useSheet } from '../use-sheet';
import { bankActions } from './bank-actions';
import { BankForm } from './bank-form';

const SORT_NAMES: Record<BankSort, string> = {
  newest: 'Newest first',
  name: 'By name',
  practised: 'Last practised first',
  largest: 'Largest first',
};

export function BankList({ route }: { route: DetailRoute<number> }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { id: workspaceId } = useWorkspace();
  const sort = useLibraryView((view) => view.bankSort);
  const banks = useLiveQuery((db) => listBanks(db, workspaceId, sort), [workspaceId, sort]);
  const [sheet, openSheet] = useSheet();

  const createBank = () => openSheet((close) => <BankForm onClose={close} onCreated={route.open} />);
  const importMaterial = () => navigation.navigate('Import');
  const menus = (
    <>
      <ActionMenu
        label="Library options"
        actions={[
          {
            label: 'Manage tags',
            icon: 'tag',
            onPress: () => openSheet((close) => <TagManager scope={{ workspaceId }} onClose={close} />),
          },
          {
            label: 'Recent changes',
            icon: 'history',
            onPress: () => openSheet((close) => <RecentChanges onClose={close} />),
          },
        ]}
      />
      <ActionMenu
        icon="add"
        label="Add to library"
        actions={[
          { label: 'New bank', icon: 'library', onPress: createBank },
          { label: 'Import material', icon: 'import', onPress: importMaterial },
        ]}
      />
    </>
  );

  return (
    <TabScreen title="Library" actions={menus}>
      {!!banks.data?.length && (
        <TextScale within="pinned">
          <Row gap="xs" style={styles.tools}>
            <Tappable onPress={() => route.open(ALL_BANKS)} style={styles.search}>
              <Icon name="search" size={18} color="secondary" />
              <Text color="secondary" style={styles.prompt}>
                Search all banks
              </Text>
            </Tappable>
            <SortMenu
              label="Sort banks"
              names={SORT_NAMES}
              value={sort}
              onChange={(bankSort) => useLibraryView.setState({ bankSort })}
            />
          </Row>
        </TextScale>
      )}
      <PagedList
        source={{ ...banks, items: banks.data }}
        keyOf={({ id }) => id}
        header={<UnfinishedRuns style={styles.unfinished} />}
        renderItem={(bank) => (
          <BankCard
            bank={bank}
            open={bank.id === route.openId}
            actions={bankActions({ ...bank, workspaceId }, openSheet)}
            onPress={() => route.open(bank.id)}
          />
        )}
        empty={
          <Empty
            icon="library"
            title="No banks yet"
            message="Write your own questions, or bring them in from a file."
          >
            <Button label="Create a bank" onPress={createBank} />
            <Button variant="tinted" label="Import material" onPress={importMaterial} />
          </Empty>
        }
      />
      {sheet}
    </TabScreen>
  );
}

interface BankCardProps {
  bank: BankSummary;
  open: boolean;
  actions: MenuAction[];
  onPress: () => void;
}

function BankCard({
  bank: { name, description, questionCount, lastPractised },
  open,
  actions,
  onPress,
}: BankCardProps) {
  const practised = lastPractised
    ? `Last practised: ${dayLabel(parseISO(lastPractised))}`
    : 'Not practised yet';
  return (
    <Card
      open={open}
      onPress={onPress}
      accessory={<ActionMenu label={`Options for ${name}`} color="secondary" actions={actions} />}
    >
      <Column gap="xs">
        <Text variant="title" numberOfLines={2}>
          {name}
        </Text>
        {description !== '' && (
          <Text color="secondary" numberOfLines={2}>
            {description}
          </Text>
        )}
        <Text variant="secondary">{`${counted(questionCount, 'question')} · ${practised}`}</Text>
      </Column>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  tools: { paddingLeft: space.md, paddingRight: space.sm, paddingBottom: space.xs },
  unfinished: { paddingBottom: space.md },
  prompt: { flexShrink: 1 },
  search: {
    flex: 1,
    minHeight: TOUCH_TARGET + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 13,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
