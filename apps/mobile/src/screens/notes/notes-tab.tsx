// The Notes tab: the timeline, with the open note beside it or over it.
import type { NoteKind } from '@aqb/domain';
import { useState } from 'react';

import { Empty, ListDetail } from '../../components/kit';
import { useDetailRoute } from '../../hooks/use-app-navigation';
import { useWorkspaceChange } from '../../hooks/use-workspace-change';
import { noteKey } from '../../routes/note-key';
import { getDatabase } from '../../stores/database';
import { NotePane } from './note-pane';
import { NO_FILTERS } from './note-filters';
import { NoteTimeline } from './note-timeline';

export function NotesTab() {
  const route = useDetailRoute('note');
  // Here and not in the timeline, which a rotation may take off the screen.
  const [filters, setFilters] = useState(NO_FILTERS);
  useWorkspaceChange(() => {
    setFilters(NO_FILTERS);
    route.close();
  });
  const start = (kind: NoteKind) => {
    setFilters(NO_FILTERS);
    route.open(noteKey({ kind, uuid: getDatabase().host.newUuid() }));
  };

  return (
    <ListDetail
      route={route}
      list={
        <NoteTimeline
          filters={filters}
          onFilter={setFilters}
          openKey={route.openId}
          onOpen={route.open}
          onStart={start}
        />
      }
      renderDetail={(key) => <NotePane openKey={key} onMove={route.open} onClose={route.close} />}
      placeholder={
        <Empty
          icon="note"
          tone="neutral"
          title="No note open"
          message="Choose a note, or start one with +."
        />
      }
    />
  );
}
