// Opens the database and draws the app, or says what stands in the way.
import type { Backup } from '@aqb/storage';
import { useEffect, type ReactNode } from 'react';

import { Button, Empty, Failed, Loading, ProgressBar } from '../components/kit';
import { useUpkeep } from '../hooks/use-upkeep';
import { resumeAccount } from '../workflows/account';
import { followPaidRequests } from '../workflows/ai';
import { useDatabase } from '../stores/database';
import { openDatabaseAgain, recoverDatabase, startWithEmptyDatabase } from '../workflows/open-database';
import { askToConfirm } from '../stores/dialogs';
import { recoverRecordings } from '../workflows/recording';
import { keepInSync } from '../workflows/sync';
import { describeTotals, momentLabel } from './me/storage/wording';

export function StartUp({ children }: { children: ReactNode }) {
  const { database, obstacle } = useDatabase();
  useEffect(() => void resumeAccount(), []);
  useEffect(() => database && keepInSync(database), [database]);
  useEffect(() => database && followPaidRequests(database), [database]);
  useEffect(() => void (database && recoverRecordings(database)), [database]);
  useUpkeep(database);

  if (database) return children;
  switch (obstacle?.state) {
    case undefined:
      return <Loading />;
    case 'elsewhere':
      return (
        <Empty
          icon="copy"
          title="Open in another tab"
          message="Your data can be open in one tab at a time. Close the other tab, and this one takes over."
        />
      );
    case 'upgrading':
      return (
        <Empty icon="backup" title="Updating your data" message="This happens once. A backup is made first.">
          <ProgressBar label="Updating your data" value={obstacle.done} />
        </Empty>
      );
    case 'newer':
      return (
        <Empty
          icon="download"
          title="Update the app"
          message="Your data was saved by a newer version of the app. It has been left untouched, and opens once you update."
        />
      );
    case 'lost':
      return <Recovery backup={obstacle.backup} />;
    case 'failed':
      return (
        <Failed title="Your data could not be opened" error={obstacle.error} onRetry={openDatabaseAgain} />
      );
  }
}

async function confirmEmptyStart() {
  const confirmed = await askToConfirm({
    title: 'Start without the backup?',
    message: 'It stays under Me → Storage → Backups until newer ones take its place.',
    confirmLabel: 'Start empty',
  });
  if (confirmed) await startWithEmptyDatabase();
}

function Recovery({ backup }: { backup: Backup | undefined }) {
  const offer = backup
    ? `The newest good backup (${momentLabel(backup.createdAt)}) holds ${describeTotals(backup.totals)}.`
    : 'There is no backup on this device. If you have an export, restore it under Me → Storage.';
  return (
    <Empty
      icon="backup"
      tone="partial"
      title="Your database is damaged"
      message={`What is left of it has been set aside, not deleted. ${offer}`}
    >
      {backup && <Button label="Restore this backup" onPress={() => void recoverDatabase(backup)} />}
      <Button
        label="Start empty"
        variant={backup ? 'plain' : 'solid'}
        onPress={() => void (backup ? confirmEmptyStart() : startWithEmptyDatabase())}
      />
    </Empty>
  );
}
