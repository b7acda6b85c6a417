// Browses, searches and selects the questions of a bank, of all banks, or of one of Review's sets.
import { counted, type QuestionListing } from '@aqb/domain';
import { type Bank, listQuestionIds, reorderQuestions, type Spot } from '@aqb/storage';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, ButtonRow, Column, IconButton, Row, Screen, TextScale } from '../../../components/kit';
import { KeepDataBanner } from '../../../components/keep-data-banner';
import { WorkspaceSwitcher } from '../../../components/workspace-switcher';
import { useAction } from '../../../hooks/use-action';
import { useAppNavigation, type DetailRoute } from '../../../hooks/use-app-navigation';
import { useTags } from '../../../hooks/use-tags';
import { offerUndo } from '../../../workflows/actions';
import { openFolder, type Scope, useSort } from '../../../stores/library';
import { space } from '../../../theme';
import { BulkBar } from '../bulk/bulk-bar';
import { ReorderBar } from '../bulk/reorder-bar';
import { Breadcrumb } from '../folders/breadcrumb';
import { FolderList, FolderSheet } from '../folders/folder-list';
import { useSheet } from '../use-sheet';
import { BrowserMenus } from './browser-menus';
import { FilterChips, SearchBar } from './filter-bar';
import { NoQuestions } from './no-questions';
import { QuestionList } from './question-list';
import { SETS, useFilter } from './use-filter';
import { usePlaces } from './use-places';
import { type QuestionRow, useQuestionPages } from './use-question-pages';
import { type Chosen, useSelection } from './use-selection';

/** From this window width the folder tree stays beside the questions. */
const ROOM_FOR_TREE = 1100;

interface QuestionBrowserProps {
  scope: Scope;
  /** The scope's own, if it has one. */
  bank?: Bank;
  reading: DetailRoute<number>;
  /** Between the header and the search field. */
  above?: ReactNode;
  onOpenAllBanks?: () => void;
}

export function QuestionBrowser({ scope, bank, reading, above, onOpenAllBanks }: QuestionBrowserProps) {
  const navigation = useAppNavigation();
  const { filter } = useFilter(scope);
  const { folderId } = filter;

  // Questions that wait for their new spot, which only the bank's own order can show.
  const [placing, setPlacing] = useState<Chosen>();
  const chosenSort = useSort(scope);
  const sort = placing ? 'position' : chosenSort;
  const listing = useMemo<QuestionListing>(() => ({ filter, sort }), [filter, sort]);
  const pages = useQuestionPages(listing);
  const tags = useTags();
  const { tree, banks, folders, folderName, placeOf } = usePlaces(scope, folderId);
  const selecting = useSelection(listing, pages.total, pages.items);
  const [sheet, openSheet] = useSheet();
  const { run, busy } = useAction();
  const { width, fontScale } = useWindowDimensions();
  const isReading = reading.openId !== undefined;
  const treeFits = !isReading && width >= ROOM_FOR_TREE * Math.max(1, fontScale / 1.3);

  const inMode = selecting.active || placing !== undefined;
  const leaveMode = () => {
    selecting.stop();
    setPlacing(undefined);
  };

  const startPlacing = () => {
    setPlacing(selecting.chosen);
    selecting.stop();
  };
  const place = ({ selection, count }: Chosen, spot: Spot) =>
    run(async (database) => {
      offerUndo(
        await database.change({ code: 'questionsReordered', count }, (tx) =>
          reorderQuestions(tx, selection, spot),
        ),
      );
      leaveMode();
    });
  const press = ({ id }: QuestionRow) => (placing ? place(placing, { before: id }) : reading.open(id));
  const readFrom = (lastReadId: number | undefined) =>
    run(async (database) => {
      const ids = await database.read((db) => listQuestionIds(db, listing));
      const id = ids.find((each) => each === lastReadId) ?? ids[0];
      if (id !== undefined) reading.open(id);
    });
  const newQuestion = () =>
    bank && navigation.navigate('QuestionEditor', { bankId: bank.id, folderId, listing });

  const name = scope.set ? SETS[scope.set].name : (folderName ?? bank?.name ?? 'Questions');
  // Review's Practise leads to the whole workspace while its list has nothing to offer.
  const isEmpty = !pages.loading && pages.total === 0;
  const footer = placing ? (
    <ReorderBar busy={busy} onPlace={(spot) => place(placing, spot)} />
  ) : selecting.active ? (
    <BulkBar
      chosen={selecting.chosen}
      name={name}
      bank={bank}
      folderId={folderId}
      openSheet={openSheet}
      onReorder={startPlacing}
      onDone={leaveMode}
    />
  ) : (
    <ButtonRow>
      {bank && <Button grow variant="tinted" label="New question" onPress={newQuestion} />}
      <Button
        grow
        icon="play"
        label="Practise"
        disabled={pages.total === 0 && !scope.set}
        onPress={() =>
          navigation.navigate('PracticeSetup', {
            source: isEmpty ? { workspaceId: scope.workspaceId } : filter,
          })
        }
      />
    </ButtonRow>
  );
  const filters = (
    <>
      {bank && !treeFits && folders.length > 0 && (
        <Breadcrumb
          folders={folders}
          folderId={folderId}
          onOpen={(id) => openFolder(bank.id, id)}
          onShowTree={() => openSheet((close) => <FolderSheet bank={bank} onClose={close} />)}
        />
      )}
      <FilterChips scope={scope} tags={tags} banks={banks} />
    </>
  );
  const title = scope.set ? 'Review' : (bank?.name ?? 'All banks');
  const modeTitle = placing
    ? `Place ${counted(placing.count, 'question')}`
    : `${selecting.chosen.count.toLocaleString()} selected`;

  return (
    <Screen
      title={inMode ? modeTitle : title}
      onBack={inMode ? leaveMode : isReading ? reading.close : undefined}
      leading={
        inMode ? (
          <IconButton
            icon="close"
            label={placing ? 'Stop reordering' : 'Stop selecting'}
            onPress={leaveMode}
          />
        ) : (
          scope.set && <WorkspaceSwitcher />
        )
      }
      actions={
        !inMode && (
          <BrowserMenus
            name={name}
            bank={bank}
            filter={filter}
            folderName={folderName}
            total={pages.total}
            openSheet={openSheet}
            onNewQuestion={newQuestion}
          />
        )
      }
      footer={footer}
    >
      {bank && <KeepDataBanner />}
      {above && <View style={styles.above}>{above}</View>}
      <Row grow gap="none" align="stretch">
        {bank && treeFits && folders.length > 0 && (
          <View role="group" aria-label="Folders" style={styles.tree}>
            <FolderList bank={bank} tree={tree} />
          </View>
        )}
        <Column grow gap="none">
          <TextScale within="pinned">
            <SearchBar scope={scope} />
          </TextScale>
          <QuestionList
            scope={scope}
            pages={pages}
            filters={filters}
            tags={tags}
            selecting={placing ? undefined : selecting}
            placeOf={placeOf}
            openId={reading.openId}
            onPress={press}
            onRead={readFrom}
            empty={<NoQuestions scope={scope} onOpenAllBanks={onOpenAllBanks} />}
          />
        </Column>
      </Row>
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  above: { paddingBottom: space.sm },
  // The tree's own margins are taken back, so that it lines up with the search field.
  tree: { width: 340, marginTop: -space.sm, marginRight: -space.md },
});
