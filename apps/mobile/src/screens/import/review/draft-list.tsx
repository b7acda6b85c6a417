// The drafts of one import, in groups, with what its files held that is left out.
import type { LeftOut } from '@aqb/formats';
import { acceptDrafts, listImportDrafts, setDraftKey } from '@aqb/storage';
import type { DraftCounts, DraftGroup, ImportDraft, StoredImport } from '@aqb/storage';
import { useCallback, useState } from 'react';

import {
  ActionMenu,
  Banner,
  Chip,
  ChipRow,
  Column,
  Empty,
  PagedList,
  Screen,
  TextScale,
} from '../../../components/kit';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { usePagedQuery } from '../../../hooks/use-live-query';
import { space } from '../../../theme';
import { runAction } from '../../../workflows/actions';
import { AiReviewNotice } from '../ai-review-notice';
import { confirmDiscard } from '../job-actions';
import { AddBar } from './add-bar';
import { DraftCard } from './draft-card';
import { TargetSheet } from './target-sheet';
import { describeLeftOut } from './wording';

export const GROUPS: Record<DraftGroup, { label: string; whenEmpty: string; hint?: string }> = {
  all: { label: 'All', whenEmpty: 'No questions were found' },
  problems: { label: 'Problems', whenEmpty: 'No problems left' },
  new: { label: 'New', whenEmpty: 'Nothing new' },
  changed: {
    label: 'Changed',
    whenEmpty: 'Nothing changed',
    hint: 'An update keeps the question’s attempts, notes and tags. Where you wrote or edited it yourself, it waits for your tick.',
  },
  gone: {
    label: 'Gone',
    whenEmpty: 'Nothing is gone',
    hint: 'This edition no longer has these. They stay in your bank unless you tick them, which moves them to Trash.',
  },
  duplicates: { label: 'Duplicates', whenEmpty: 'No duplicates' },
};
const EDITION_GROUPS: DraftGroup[] = ['new', 'changed', 'gone'];

interface DraftListProps {
  job: StoredImport;
  counts: DraftCounts | undefined;
  group: DraftGroup;
  onGroup: (group: DraftGroup) => void;
  openId: number | undefined;
  onOpen: (draftId: number) => void;
  /** The drafts have been compared with another bank, and have new ids. */
  onRetargeted: () => void;
  /** Left out where the files have no layout to correct. */
  onCorrectLayout?: () => void;
}

export function DraftList({
  job,
  counts,
  group,
  onGroup,
  openId,
  onOpen,
  onRetargeted,
  onCorrectLayout,
}: DraftListProps) {
  const { id } = job;
  const navigation = useAppNavigation();
  const [retargeting, setRetargeting] = useState(false);
  const drafts = usePagedQuery<ImportDraft>((db, page) => listImportDrafts(db, id, group, page), [id, group]);

  const accept = useCallback(
    (which: number | DraftGroup, wanted: boolean) =>
      void runAction((database) => database.write((tx) => acceptDrafts(tx, id, which, wanted))),
    [id],
  );
  const setKey = useCallback(
    (draftId: number, key: string) =>
      void runAction((database) => database.write((tx) => setDraftKey(tx, id, draftId, key))),
    [id],
  );

  const isEdition = !!counts && counts.changed + counts.gone > 0;
  const groups = (Object.keys(GROUPS) as DraftGroup[]).filter(
    (each) => each === group || isEdition || !EDITION_GROUPS.includes(each),
  );
  const { label, whenEmpty, hint } = GROUPS[group];
  const scope = group === 'all' ? 'all' : `all ${label.toLowerCase()}`;
  const leftOut = group === 'all' ? describeLeftOut(JSON.parse(job.leftOut) as LeftOut[]) : [];
  const mostlyHeld = !!counts && !job.appliedBefore && counts.problems > counts.all / 3;

  return (
    <Screen
      title="Import review"
      subtitle={job.fileName}
      actions={
        <ActionMenu
          label="Import actions"
          actions={[
            group !== 'problems' && {
              label: `${group === 'gone' ? 'Remove' : 'Accept'} ${scope}`,
              icon: 'select',
              onPress: () => accept(group, true),
            },
            group !== 'problems' && {
              label: `${group === 'gone' ? 'Keep' : 'Drop'} ${scope}`,
              icon: 'minus',
              onPress: () => accept(group, false),
            },
            !!onCorrectLayout && {
              label: 'Correct the reading',
              icon: 'listNumbered',
              onPress: onCorrectLayout,
            },
            { label: 'Change bank or folder', icon: 'folderMove', onPress: () => setRetargeting(true) },
            {
              label: job.appliedBefore ? 'Discard held drafts' : 'Discard import',
              icon: 'trash',
              destructive: true,
              onPress: () => void confirmDiscard(job).then((discarded) => discarded && navigation.goBack()),
            },
          ]}
        />
      }
      footer={counts && <AddBar job={job} counts={counts} onChooseBank={() => setRetargeting(true)} />}
    >
      <TextScale within="pinned">
        <ChipRow>
          {groups.map((each) => (
            <Chip
              key={each}
              label={GROUPS[each].label}
              count={counts?.[each]}
              selected={each === group}
              onPress={() => onGroup(each)}
            />
          ))}
        </ChipRow>
      </TextScale>
      <PagedList
        key={group}
        source={drafts}
        header={
          <Column style={{ paddingBottom: space.sm }}>
            {hint && <Banner tone="neutral" message={hint} />}
            {mostlyHeld && onCorrectLayout && !hint && (
              <Banner
                message="Was the file misread? Say what one line or column is, and all of it is read again."
                action={{ label: 'Correct', onPress: onCorrectLayout }}
              />
            )}
            {leftOut.length > 0 && <Banner tone="neutral" title="Left out" message={leftOut.join('\n')} />}
            <AiReviewNotice job={job} />
          </Column>
        }
        keyOf={(draft) => draft.id}
        renderItem={(draft) => (
          <DraftCard
            draft={draft}
            open={draft.id === openId}
            onOpen={onOpen}
            onAccept={accept}
            onSetKey={setKey}
          />
        )}
        empty={<Empty icon="right" title={whenEmpty} />}
      />
      {retargeting && (
        <TargetSheet job={job} onChanged={onRetargeted} onClose={() => setRetargeting(false)} />
      )}
    </Screen>
  );
}
