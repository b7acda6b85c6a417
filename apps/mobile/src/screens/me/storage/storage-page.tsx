// Me → Storage: space in use, exports, Trash, backups and Check data.
import {
  listBackups,
  listSetAside,
  listTrash,
  measureSpace,
  readExportStatus,
  type SetAsideFile,
  type Database,
} from '@aqb/storage';
import { useState } from 'react';

import { Banner, dayLabel, FailedPart, ListRow, RowGroup, Screen, ScrollBody } from '../../../components/kit';
import { KeepDataSheet } from '../../../components/keep-data-banner';
import { shareLargeFile } from '../../../device/large-files';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { runAction } from '../../../workflows/actions';
import { describeError } from '../../../stores/toasts';
import { useUpkeepOutcome } from '../../../stores/upkeep';
import { ExportDataSheet } from './export-data-sheet';
import { SpaceCard } from './space-card';
import { useArchiveRestore } from './use-archive-restore';
import { useDataCheck } from './use-data-check';
import { useDiskSurvey } from './use-disk-survey';
import { useJob } from './use-job';
import { momentLabel, sizeLabel } from './wording';

export function useStorageLabel(): string | undefined {
  const overdue = useLiveQuery(readExportStatus, []).data?.overdue;
  const failed = useUpkeepOutcome(({ failure }) => failure !== undefined);
  return failed ? 'Backup failed' : overdue ? 'Export due' : undefined;
}

const surveyDisk = async (database: Database) => ({
  used: await measureSpace(database),
  lastBackupAt: (await listBackups(database.host))[0]?.createdAt,
  setAside: await listSetAside(database.host),
});

const saveCopyOf = ({ path, name }: SetAsideFile) =>
  runAction(() => shareLargeFile({ path, name, mimeType: 'application/octet-stream' }));

export function StoragePage() {
  const navigation = useAppNavigation();
  const job = useJob();
  const restore = useArchiveRestore(job.run);
  const check = useDataCheck(job.run);
  const [keeping, setKeeping] = useState(false);
  const [exporting, setExporting] = useState(false);
  const { data: disk, error: diskError, reload } = useDiskSurvey(surveyDisk, job.busy);
  const { data: exportStatus } = useLiveQuery(readExportStatus, []);
  const { data: trash } = useLiveQuery(listTrash, []);
  const { failure, mayBeCleared } = useUpkeepOutcome();

  return (
    <Screen title="Storage">
      <ScrollBody>
        {restore.banner}
        {failure !== undefined && (
          <Banner
            tone="wrong"
            title="The daily backup failed"
            message={describeError(failure)}
            action={{ label: 'Backups', onPress: () => navigation.navigate('Backups') }}
          />
        )}
        <FailedPart title="The space could not be measured" error={diskError} onRetry={reload} />
        {exportStatus?.overdue && (
          <Banner
            tone="partial"
            title="Time to export"
            message="If this device is lost, its backups go with it."
            action={{ label: 'Export now', onPress: () => setExporting(true) }}
          />
        )}
        {mayBeCleared && (
          <Banner
            tone="neutral"
            message="This browser has not promised to keep your data."
            action={{ label: 'Keep it safe', onPress: () => setKeeping(true) }}
          />
        )}
        <SpaceCard used={disk?.used} />
        <RowGroup
          heading="A copy elsewhere"
          footnote="Backups stay on this device. Keep an export somewhere else."
        >
          <ListRow
            icon="share"
            title="Export data"
            subtitle={
              exportStatus?.exportedAt
                ? `Last exported: ${momentLabel(exportStatus.exportedAt)}`
                : 'Never exported'
            }
            onPress={() => setExporting(true)}
          />
          <ListRow icon="import" title="Restore an export" onPress={restore.pick} />
        </RowGroup>
        <RowGroup heading="On this device">
          <ListRow
            icon="trash"
            title="Trash"
            value={trash && (trash.length > 0 ? trash.length.toLocaleString('en') : 'Empty')}
            onPress={() => navigation.navigate('Trash')}
          />
          <ListRow
            icon="backup"
            title="Backups"
            value={disk && (disk.lastBackupAt ? dayLabel(disk.lastBackupAt) : 'None yet')}
            onPress={() => navigation.navigate('Backups')}
          />
          <ListRow
            icon="right"
            title="Check data"
            subtitle="Finds and repairs faults, and frees space"
            onPress={check.start}
          />
        </RowGroup>
        {!!disk?.setAside.length && (
          <RowGroup
            heading="Set aside"
            footnote="Damaged databases, kept as they were found. Choose one to save a copy."
          >
            {disk.setAside.map((file) => (
              <ListRow
                key={file.name}
                icon="file"
                title={file.name}
                value={sizeLabel(file.bytes)}
                onPress={() => saveCopyOf(file)}
              />
            ))}
          </RowGroup>
        )}
      </ScrollBody>
      {exporting && <ExportDataSheet run={job.run} onClose={() => setExporting(false)} />}
      {keeping && <KeepDataSheet onExport={() => setExporting(true)} onClose={() => setKeeping(false)} />}
      {restore.sheet}
      {check.sheet}
      {job.sheet}
    </Screen>
  );
}
