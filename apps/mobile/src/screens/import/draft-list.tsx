// The drafts of one import, with "Add N".
import { counted, type Label } from '@aqb/domain';
import {
  acceptDrafts,
  applyImport,
  countImportDrafts,
  countUnsavedCorrections,
  listImportDrafts,
} from '@aqb/storage';
import type { DraftGroup, ImportDraft, StoredImport } from '@aqb/storage';
import { useCallback, useState } from 'react';

import {
  ActionMenu,
  Button,
  Chip,
  ChipRow,
  Empty,
  PagedList,
  Screen,
  Text,
  TextScale,
} from '../../components/kit';
import { AiNotice } from '../../components/ai/ai-notice';
import { useAppNavigation, useGoToTab } from '../../hooks/use-app-navigation';
import { useLiveQuery, usePagedQuery } from '../../hooks/use-live-query';
import { useSlowTask } from '../../hooks/use-slow-task';
import { offerUndo, runAction } from '../../workflows/actions';
import { getDatabase } from '../../stores/database';
import { askToConfirm } from '../../stores/dialogs';
import { showError } from '../../stores/toasts';
import { DraftCard } from './draft-card';
import { confirmDiscard } from './import-list';
import { JobRow } from './job-row';
import { TargetSheet } from './target-sheet';

const GROUPS: { group: DraftGroup; label: string; whenEmpty: string }[] = [
  { group: 'all', label: 'All', whenEmpty: 'No questions were found' },
  { group: 'problems', label: 'Problems', whenEmpty: 'No problems left' },
  { group: 'duplicates', label: 'Duplicates', whenEmpty: 'No duplicates' },
];

async function mayLoseCorrections(importId: number): Promise<boolean> {
  const unsaved = await getDatabase().read((db) => countUnsavedCorrections(db, importId));
  const message = `You changed ${counted(unsaved, 'draft')} without saving.`;
  return (
    unsaved === 0 || askToConfirm({ title: 'Add without your changes?', message, confirmLabel: 'Add anyway' })
  );
}

interface DraftListProps {
  job: StoredImport;
  openId: number | undefined;
  onOpen: (draftId: number) => void;
}

export function DraftList({ job, openId, onOpen }: DraftListProps) {
  const { id } = job;
  const navigation = useAppNavigation();
  const goToTab = useGoToTab();
  const { run, cancel, progress } = useSlowTask();
  const [group, setGroup] = useState<DraftGroup>('all');
  const [retargeting, setRetargeting] = useState(false);
  const drafts = usePagedQuery<ImportDraft>((db, page) => listImportDrafts(db, id, group, page), [id, group]);
  const { data: counts } = useLiveQuery((db) => countImportDrafts(db, id), [id]);
  const accepted = counts?.toAdd ?? 0;
  const leftOut = (counts?.all ?? 0) - accepted;

  const accept = useCallback(
    (which: number | DraftGroup, wanted: boolean) =>
      void runAction((database) => database.write((tx) => acceptDrafts(tx, id, which, wanted))),
    [id],
  );

  async function add() {
    if (!(await mayLoseCorrections(id))) return;
    const label = ({ count }: { count: number; bankId: number }): Label => ({
      code: 'questionsImported',
      count,
    });
    const added = await run((checkpoint) =>
      getDatabase().change(label, (tx) => applyImport(tx, id, checkpoint)),
    );
    if (added) goToTab('Library', { bankId: offerUndo(added).value.bankId });
  }

  const scope = group === 'duplicates' ? 'all duplicates' : 'all';
  return (
    <Screen
      title="Import review"
      subtitle={job.fileName}
      actions={
        <ActionMenu
          label="Import actions"
          actions={[
            group !== 'problems' && {
              label: `Accept ${scope}`,
              icon: 'select',
              onPress: () => accept(group, true),
            },
            group !== 'problems' && {
              label: `Drop ${scope}`,
              icon: 'minus',
              onPress: () => accept(group, false),
            },
            { label: 'Change bank', icon: 'folderMove', onPress: () => setRetargeting(true) },
            {
              label: 'Discard import',
              icon: 'trash',
              destructive: true,
              onPress: () => void confirmDiscard(job).then((discarded) => discarded && navigation.goBack()),
            },
          ]}
        />
      }
      footer={
        progress !== undefined ? (
          <JobRow
            fileName={job.fileName}
            status={{ label: 'Adding', tone: 'accent' }}
            progress={progress}
            accessory={<Button variant="plain" label="Cancel" onPress={cancel} />}
          />
        ) : (
          <>
            <Text variant="secondary" centered>
              {job.bankName === null
                ? 'Its bank has been deleted'
                : `To ${job.newBankName ? 'a new bank, ' : ''}${job.bankName}`}
              {leftOut > 0 && ` · ${leftOut.toLocaleString()} left out`}
            </Text>
            {job.bankName === null ? (
              <Button label="Choose another bank" onPress={() => setRetargeting(true)} />
            ) : (
              <Button
                label={`Add ${accepted.toLocaleString()}`}
                disabled={accepted === 0}
                onPress={() => void add().catch(showError)}
              />
            )}
          </>
        )
      }
    >
      <TextScale within="pinned">
        <ChipRow>
          {GROUPS.map((one) => (
            <Chip
              key={one.group}
              label={one.label}
              count={counts?.[one.group]}
              selected={one.group === group}
              onPress={() => setGroup(one.group)}
            />
          ))}
        </ChipRow>
      </TextScale>
      <PagedList
        key={group}
        source={drafts}
        header={job.source === 'manual' ? undefined : <AiNotice sample={job.sample === 1} />}
        keyOf={(draft) => draft.id}
        renderItem={(draft) => (
          <DraftCard draft={draft} open={draft.id === openId} onOpen={onOpen} onAccept={accept} />
        )}
        empty={<Empty icon="right" title={GROUPS.find((one) => one.group === group)?.whenEmpty ?? ''} />}
      />
      {retargeting && <TargetSheet job={job} onClose={() => setRetargeting(false)} />}
    </Screen>
  );
}
