// Sends an import that is in review to another bank.
import { retargetImport, targetOfImport, type StoredImport } from '@aqb/storage';

import { Button, Sheet } from '../../../components/kit';
import { useSlowTask } from '../../../hooks/use-slow-task';
import { getDatabase } from '../../../stores/database';
import { showError } from '../../../stores/toasts';
import { bankNameFor, TargetPicker, useTargetChoice } from '../target-picker';

interface TargetSheetProps {
  job: StoredImport;
  onChanged: () => void;
  onClose: () => void;
}

export function TargetSheet({ job, onChanged, onClose }: TargetSheetProps) {
  const current = targetOfImport(job);
  const place = 'bankId' in current && job.bankName !== null ? current : null;
  const choice = useTargetChoice(place, job.newBankName ?? bankNameFor(job.fileName));
  const { run, progress } = useSlowTask();

  function save() {
    const target = choice.confirm();
    if (!target) return;
    run(async (checkpoint) => {
      await getDatabase().write((tx) => retargetImport(tx, job.id, target, checkpoint));
      onChanged();
      onClose();
    }).catch(showError);
  }

  return (
    <Sheet
      title="Change bank or folder"
      onClose={onClose}
      footer={<Button label="Done" busy={progress !== undefined} onPress={save} />}
    >
      <TargetPicker choice={choice} />
    </Sheet>
  );
}
