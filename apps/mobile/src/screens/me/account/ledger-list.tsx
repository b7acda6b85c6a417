// Where the account's credits came from and went, newest first.
import type { LedgerPage, LedgerReason } from '@aqb/domain';

import { Button, ListRow, RowGroup } from '../../../components/kit';
import { useAction } from '../../../hooks/use-action';
import { loadLedger } from '../../../workflows/account';
import { useConnectivity } from '../../../stores/account';
import { momentLabel } from '../storage/wording';

const REASONS: Record<LedgerReason, string> = {
  pack: 'Credit pack',
  subscription: 'Premium',
  import: 'AI import',
  edit: 'AI edit',
  grade: 'AI grade',
  tutor: 'Tutor reply',
  refund: 'Refund',
  grant: 'Gift',
};

const signed = (delta: number) => `${delta < 0 ? '−' : '+'}${Math.abs(delta).toLocaleString()}`;

export function LedgerList({ ledger: { entries, next } }: { ledger: LedgerPage }) {
  const { online } = useConnectivity();
  const { run, busy } = useAction();
  return (
    <>
      <RowGroup heading="Ledger">
        {entries.map(({ id, reason, delta, createdAt }) => (
          <ListRow
            key={id}
            title={REASONS[reason]}
            subtitle={momentLabel(Date.parse(createdAt))}
            value={signed(delta)}
          />
        ))}
        {entries.length === 0 && (
          <ListRow title="No entries yet" subtitle="Credits that you buy or spend are listed here." />
        )}
      </RowGroup>
      {!!next && (
        <Button
          variant="plain"
          label="Show older entries"
          busy={busy}
          disabled={!online}
          onPress={() => void run(() => loadLedger({ older: true }))}
        />
      )}
    </>
  );
}
