// Work on the device that is under way, with its progress and a way to cancel it.
import { Button } from '../../components/kit';
import { JobRow } from './job-row';

interface RunningJobProps {
  fileName: string;
  doing: string;
  progress: number;
  onCancel: () => void;
}

export function RunningJob({ fileName, doing, progress, onCancel }: RunningJobProps) {
  return (
    <JobRow
      fileName={fileName}
      status={{ label: doing, tone: 'accent' }}
      progress={progress}
      accessory={<Button variant="plain" label="Cancel" onPress={onCancel} />}
    />
  );
}
