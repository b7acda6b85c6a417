// A workspace's notes by day, under their search field and filters.
import { noteKindSchema, type NoteKind } from '@aqb/domain';
import { listNotes, type NoteSummary } from '@aqb/storage';

import { ActionMenu, Button, Empty, PagedList, TimelineRow } from '../../components/kit';
import { TabScreen } from '../../components/tab-screen';
import { NOTE_KINDS, NoteRow } from '../../components/notes/note-row';
import { usePagedQuery } from '../../hooks/use-live-query';
import { useTags } from '../../hooks/use-tags';
import { noteKey } from '../../routes/note-key';
import { useWorkspace } from '../../stores/workspaces';
import { NO_FILTERS, NoteFilterBar, type NoteFilters } from './note-filters';

interface NoteTimelineProps {
  filters: NoteFilters;
  onFilter: (filters: NoteFilters) => void;
  openKey: string | undefined;
  onOpen: (key: string) => void;
  onStart: (kind: NoteKind) => void;
}

export function NoteTimeline({ filters, onFilter, openKey, onOpen, onStart }: NoteTimelineProps) {
  const { search, tagIds, question } = filters;
  const filter = { workspaceId: useWorkspace().id, search, tagIds, questionId: question?.id };
  const notes = usePagedQuery<NoteSummary>((db, page) => listNotes(db, filter, page), [filter]);
  const tags = useTags();
  const filtered = search !== '' || tagIds.length > 0 || question !== undefined;
  const hasNone = !filtered && !notes.loading && notes.items?.length === 0;
  const starts = noteKindSchema.options.map((kind) => ({
    ...NOTE_KINDS[kind],
    onPress: () => onStart(kind),
  }));

  const empty = hasNone ? (
    <Empty
      icon="note"
      title="No notes yet"
      message="Type a note with formulas and images, or write by hand on paper."
    >
      {starts.map((start, index) => (
        <Button key={start.label} {...start} variant={index === 0 ? 'solid' : 'tinted'} />
      ))}
    </Empty>
  ) : (
    <Empty icon="search" tone="neutral" title="No matching notes" message="Try other words or fewer filters.">
      <Button label="Show all notes" variant="tinted" onPress={() => onFilter(NO_FILTERS)} />
    </Empty>
  );

  return (
    <TabScreen title="Notes" actions={<ActionMenu icon="add" label="New note" actions={starts} />}>
      {!hasNone && notes.items && <NoteFilterBar filters={filters} onChange={onFilter} />}
      <PagedList
        source={notes}
        gap={0}
        keyOf={({ id }) => id}
        empty={empty}
        renderItem={(note, index) => (
          <TimelineRow time={note.updatedAt} previousTime={notes.items?.[index - 1]?.updatedAt}>
            <NoteRow
              onTimeline
              note={note}
              tags={tags}
              open={noteKey(note) === openKey}
              onPress={() => onOpen(noteKey(note))}
            />
          </TimelineRow>
        )}
      />
    </TabScreen>
  );
}
