// Shows what an export or a backup holds, and asks whether to merge it or let it replace what is here.
import type { Totals, RestoreMode } from '@aqb/storage';
import { useState, type ReactNode } from 'react';

import { Button, Card, Column, ListRow, Row, RowGroup, Sheet, Text } from '../../../components/kit';

interface RestoreSheetProps {
  title: string;
  subtitle: string;
  totals: Totals;
  /** What "Replace" would replace, such as "everything" or "this bank". */
  extent: string;
  onRestore: (mode: RestoreMode) => void;
  onClose: () => void;
  children?: ReactNode;
}

export function RestoreSheet({
  title,
  subtitle,
  totals,
  extent,
  onRestore,
  onClose,
  children,
}: RestoreSheetProps) {
  const [mode, setMode] = useState<RestoreMode>('merge');
  const { banks, questions, attempts, notes } = totals;
  const replaces = mode === 'replace';
  const footer = (
    <Button label={replaces ? 'See what it removes' : 'Restore'} onPress={() => onRestore(mode)} />
  );
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose} footer={footer}>
      <Card>
        <Row wrap>
          {Object.entries({ Bank: banks, Question: questions, Attempt: attempts, Note: notes }).map(
            ([name, count]) => (
              <Column key={name} accessible gap="none" align="center" style={{ flexGrow: 1 }}>
                <Text variant="heading">{count.toLocaleString('en')}</Text>
                <Text variant="secondary">{count === 1 ? name : `${name}s`}</Text>
              </Column>
            ),
          )}
        </Row>
      </Card>
      <RowGroup heading="How to restore" footnote="What is here now is backed up first.">
        <ListRow
          icon="merge"
          title="Merge"
          subtitle="Brings back what is missing or deleted, and keeps newer work."
          checked={!replaces}
          onPress={() => setMode('merge')}
        />
        <ListRow
          icon="history"
          title="Replace"
          subtitle={`Puts ${extent} back as it was. Newer work goes to Trash.`}
          checked={replaces}
          onPress={() => setMode('replace')}
        />
      </RowGroup>
      {children}
    </Sheet>
  );
}
