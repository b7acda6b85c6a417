// The backups on this device, each of which can be restored.
import {
  type Backup,
  backUpNow,
  deleteBackup,
  listBackups,
  restoreBackup,
  type Database,
} from '@aqb/storage';
import { useState } from 'react';

import {
  Button,
  Empty,
  Failed,
  ListRow,
  Loading,
  RowGroup,
  Screen,
  ScrollBody,
} from '../../../components/kit';
import { useAction } from '../../../hooks/use-action';
import { askToConfirm } from '../../../stores/dialogs';
import { showToast } from '../../../stores/toasts';
import { RestoreSheet } from './restore-sheet';
import { useDiskSurvey } from './use-disk-survey';
import { useJob } from './use-job';
import { useRestore } from './use-restore';
import { describeTotals, momentLabel, sizeLabel } from './wording';

const REASONS: Record<Backup['reason'], string> = {
  daily: 'Automatic',
  manual: 'Made by you',
  restore: 'Before a restore',
  migration: 'Before an update',
};

const SCHEDULE =
  'A backup is made on each day that something changes. Five daily and four weekly ones are kept, and for 30 days any that alone holds removed work. Those that you make stay until you delete them.';

const surveyBackups = (database: Database) => listBackups(database.host);

export function BackupsScreen() {
  const job = useJob();
  const restoring = useRestore(job.run);
  const action = useAction();
  const [chosen, setChosen] = useState<Backup>();
  const { data: backups, error, reload } = useDiskSurvey(surveyBackups, job.busy);

  async function backUp() {
    if (await action.run(backUpNow)) showToast('Backed up');
    reload();
  }

  async function remove(backup: Backup) {
    const request = {
      title: 'Delete this backup?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
    };
    if (!(await askToConfirm({ ...request, destructive: true }))) return;
    setChosen(undefined);
    await action.run((database) => deleteBackup(database, backup));
    reload();
  }

  return (
    <Screen
      title="Backups"
      footer={<Button label="Back up now" icon="backup" busy={action.busy} onPress={backUp} />}
    >
      {error ? (
        <Failed error={error} onRetry={reload} />
      ) : !backups ? (
        <Loading />
      ) : backups.length === 0 ? (
        <Empty icon="backup" title="No backups yet" message={SCHEDULE} />
      ) : (
        <ScrollBody>
          {restoring.banner}
          <RowGroup footnote={SCHEDULE}>
            {backups.map((backup) => (
              <ListRow
                key={backup.number}
                icon="backup"
                title={momentLabel(backup.createdAt)}
                subtitle={`${REASONS[backup.reason]} · ${describeTotals(backup.totals)} · ${sizeLabel(backup.bytes)}`}
                onPress={() => setChosen(backup)}
              />
            ))}
          </RowGroup>
        </ScrollBody>
      )}
      {chosen && (
        <RestoreSheet
          title="Backup"
          subtitle={momentLabel(chosen.createdAt)}
          totals={chosen.totals}
          extent="everything"
          onRestore={(mode) => {
            setChosen(undefined);
            void restoring.start(mode, 'everything', (database, ...rest) =>
              restoreBackup(database, chosen, ...rest),
            );
          }}
          onClose={() => setChosen(undefined)}
        >
          <Button label="Delete this backup" variant="plain" destructive onPress={() => remove(chosen)} />
        </RestoreSheet>
      )}
      {restoring.sheet}
      {job.sheet}
    </Screen>
  );
}
