// Sends an import that is in review to another bank.
import { retargetImport, targetOfImport, type StoredImport } from '@aqb/storage';

import { Button, Sheet } from '../../components/kit';
import { useAction } from '../../hooks/use-action';
import { bankNameFor, TargetPicker, useTargetChoice } from './target-picker';

export function TargetSheet({ job, onClose }: { job: StoredImport; onClose: () => void }) {
  const current = targetOfImport(job);
  const place = 'bankId' in current && job.bankName !== null ? current : null;
  const choice = useTargetChoice(place, job.newBankName ?? bankNameFor(job.fileName));
  const { run, busy } = useAction();

  function save() {
    const target = choice.confirm();
    if (target)
      void run((database) => database.write((tx) => retargetImport(tx, job.id, target)).then(onClose));
  }

  return (
    <Sheet title="Change bank" onClose={onClose} footer={<Button label="Done" busy={busy} onPress={save} />}>
      <TargetPicker choice={choice} />
    </Sheet>
  );
}
