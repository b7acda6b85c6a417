// Browses, searches and selects the questions of a bank, or of all banks when none is given.
import { counted, type QuestionListing } from '@aqb/domain';
import { type Bank, reorderQuestions, type Spot } from '@aqb/storage';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, ButtonRow, Column, IconButton, Row, Screen, TextScale } from '../../../components/kit';
import { useAction } from '../../../hooks/use-action';
import { useAppNavigation, type DetailRoute } from '../../../hooks/use-app-navigation';
import { useTags } from '../../../hooks/use-tags';
import { ALL_BANKS } from '../../../routes';
import { offerUndo } from '../../../workflows/actions';
import { openFolder, useLibraryView } from '../../../stores/library';
import { useWorkspace } from '../../../stores/workspaces';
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
import { useFilter } from './use-filter';
import { usePlaces } from './use-places';
import { type QuestionRow, useQuestionPages } from './use-question-pages';
import { type Chosen, useSelection } from './use-selection';

/** From this window width the folder tree stays beside the questions. */
const ROOM_FOR_TREE = 1100;

export function QuestionBrowser({ bank, route }: { bank?: Bank; route: DetailRoute<number> }) {
  const navigation = useAppNavigation();
  const { id: workspaceId } = useWorkspace();
  const bankId = bank?.id;
  const scope = useMemo(() => ({ workspaceId, bankId }), [workspaceId, bankId]);
  const { filter } = useFilter(scope);
  const { folderId } = filter;

  // Questions that wait for their new spot, which only the bank's own order can show.
  const [placing, setPlacing] = useState<Chosen>();
  const sort = useLibraryView((view) => (placing ? 'position' : view.questionSort));
  const listing = useMemo<QuestionListing>(() => ({ filter, sort }), [filter, sort]);
  const pages = useQuestionPages(listing);
  const tags = useTags();
  const { tree, folders, folderName, placeOf } = usePlaces(scope, folderId);
  const selecting = useSelection(listing, pages.total, pages.items);
  const [sheet, openSheet] = useSheet();
  const { run, busy } = useAction();
  const { width, fontScale } = useWindowDimensions();
  const treeFits = width >= ROOM_FOR_TREE * Math.max(1, fontScale / 1.3);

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
  const press = ({ id, bankId: ownBankId }: QuestionRow) =>
    placing
      ? place(placing, { before: id })
      : navigation.navigate('QuestionEditor', { bankId: ownBankId, questionId: id, listing });
  const newQuestion = () =>
    bank && navigation.navigate('QuestionEditor', { bankId: bank.id, folderId, listing });

  const footer = placing ? (
    <ReorderBar busy={busy} onPlace={(spot) => place(placing, spot)} />
  ) : selecting.active ? (
    <BulkBar
      chosen={selecting.chosen}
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
        disabled={pages.total === 0}
        onPress={() => navigation.navigate('PracticeSetup', { source: filter })}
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
      <FilterChips scope={scope} tags={tags} />
    </>
  );
  const name = bank?.name ?? 'All banks';
  const modeTitle = placing
    ? `Place ${counted(placing.count, 'question')}`
    : `${selecting.chosen.count.toLocaleString()} selected`;

  return (
    <Screen
      title={inMode ? modeTitle : name}
      onBack={inMode ? leaveMode : undefined}
      leading={
        inMode ? (
          <IconButton
            icon="close"
            label={placing ? 'Stop reordering' : 'Stop selecting'}
            onPress={leaveMode}
          />
        ) : undefined
      }
      actions={
        !inMode && (
          <BrowserMenus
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
            pages={pages}
            filters={filters}
            tags={tags}
            selecting={placing ? undefined : selecting}
            placeOf={placeOf}
            onPress={press}
            empty={<NoQuestions scope={scope} onOpenAllBanks={() => route.open(ALL_BANKS)} />}
          />
        </Column>
      </Row>
      {sheet}
    </Screen>
  );
}

// The tree's own margins are taken back, so that it lines up with the search field.
const styles = StyleSheet.create({ tree: { width: 340, marginTop: -space.sm, marginRight: -space.md } });
