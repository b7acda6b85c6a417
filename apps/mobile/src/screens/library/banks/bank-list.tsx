// The banks of the current workspace.
import { type BankSort, listBanks, listPlans, readBankProgress } from '@aqb/storage';

import {
  ActionMenu,
  Button,
  Column,
  Empty,
  Icon,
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
import { PlanForm } from '../../plan/plan-form';
import { TodayCards } from '../../plan/today-cards';
import { RecentChanges } from '../recent-changes';
import { SortMenu } from '../sort-menu';
import { TagManager } from '../tags/tag-manager';
import { useSheet } from '../use-sheet';
import { bankActions } from './bank-actions';
import { BankCard } from './bank-card';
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
  const { data: progress } = useLiveQuery((db) => readBankProgress(db, workspaceId), [workspaceId]);
  const [sheet, openSheet] = useSheet();

  const createBank = () => openSheet((close) => <BankForm onClose={close} onCreated={route.open} />);
  const importMaterial = () => navigation.navigate('Import');
  const filledBankIds =
    banks.data?.filter(({ questionCount }) => questionCount > 0).map(({ id }) => id) ?? [];
  const { data: plans } = useLiveQuery((db) => listPlans(db, workspaceId), [workspaceId]);
  const unplannedIds = filledBankIds.filter((id) => !plans?.some(({ bankIds }) => bankIds.includes(id)));
  const planStudy = () => openSheet((close) => <PlanForm bankIds={unplannedIds} onClose={close} />);
  const planAction = { label: 'New study plan', icon: 'calendar', onPress: planStudy } as const;
  const menus = (
    <>
      <ActionMenu
        label="Library options"
        actions={[
          { label: 'Mock exams', icon: 'exam', onPress: () => navigation.navigate('MockExams') },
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
          ...(filledBankIds.length > 0 ? [planAction] : []),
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
        keepAs={`banks of ${workspaceId}`}
        header={
          filledBankIds.length > 0 ? (
            <Column style={styles.today}>
              <TodayCards onPlan={planStudy} />
              <UnfinishedRuns except="today" />
            </Column>
          ) : undefined
        }
        renderItem={(bank) => (
          <BankCard
            bank={bank}
            progress={progress?.[bank.id]}
            onPractise={() =>
              navigation.navigate('PracticeSetup', { source: { workspaceId, bankId: bank.id } })
            }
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

const useStyles = themedStyles((colors) => ({
  tools: { paddingLeft: space.md, paddingRight: space.sm, paddingBottom: space.xs },
  today: { paddingBottom: space.md },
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
