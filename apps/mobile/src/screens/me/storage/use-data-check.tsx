// Runs "Check data" and reports what it found and did.
import { counted } from '@aqb/domain';
import { checkData, type CheckReport, isDamage } from '@aqb/storage';
import { useState } from 'react';

import { Banner, Button, ListRow, RowGroup, Sheet } from '../../../components/kit';
import { getDatabase } from '../../../stores/database';
import { abandonDatabase } from '../../../workflows/open-database';
import type { RunJob } from './use-job';
import { sizeLabel } from './wording';

export function useDataCheck(run: RunJob) {
  const [report, setReport] = useState<CheckReport | 'damaged'>();
  const close = () => setReport(undefined);

  const start = async () =>
    setReport(
      await run({
        title: 'Checking data',
        failureTitle: 'Not checked',
        work: (database, onProgress) =>
          checkData(database, onProgress).catch((error: unknown) =>
            isDamage(error) ? ('damaged' as const) : Promise.reject(error),
          ),
      }),
    );

  const sheet =
    report === 'damaged' ? (
      <DamageSheet onClose={close} />
    ) : (
      report && <ReportSheet report={report} onClose={close} />
    );
  return { start, sheet };
}

function ReportSheet({ report, onClose }: { report: CheckReport; onClose: () => void }) {
  const { indexesRebuilt, linksMended, valuesCorrected, unusedMedia, missingMedia } = report;
  const findings: { title: string; done: string | false; fine: string; unresolved?: boolean }[] = [
    { title: 'Database', done: indexesRebuilt && 'Rebuilt its indexes', fine: 'Sound' },
    {
      title: 'Links',
      done: linksMended > 0 && `Mended ${counted(linksMended, 'link')}`,
      fine: 'None broken',
    },
    {
      title: 'Search, statistics and Wrong set',
      done: valuesCorrected > 0 && `Corrected ${counted(valuesCorrected, 'value')}`,
      fine: 'Up to date',
    },
    {
      title: 'Unused images and clips',
      done:
        unusedMedia.files > 0 &&
        `Removed ${counted(unusedMedia.files, 'file')} (${sizeLabel(unusedMedia.bytes)})`,
      fine: 'None',
    },
    {
      title: 'Missing images and clips',
      done:
        missingMedia > 0 &&
        `${counted(missingMedia, 'file')}. Merge an export that has them to bring them back.`,
      fine: 'None',
      unresolved: missingMedia > 0,
    },
  ];
  return (
    <Sheet title="Data checked" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <RowGroup>
        {findings.map(({ title, done, fine, unresolved }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={done || fine}
            icon={unresolved ? 'alert' : done ? 'refresh' : 'right'}
            iconColor={unresolved ? 'partial' : done ? 'accent' : 'right'}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

function DamageSheet({ onClose }: { onClose: () => void }) {
  const footer = (
    <Button label="Set it aside" destructive onPress={() => void abandonDatabase(getDatabase())} />
  );
  return (
    <Sheet title="The database is damaged" onClose={onClose} footer={footer}>
      <Banner
        tone="wrong"
        message="It cannot be repaired in place. First export the banks that still open, so that you can merge your latest work back in. Then set the database aside, and the newest good backup is offered. Nothing is deleted."
      />
    </Sheet>
  );
}
