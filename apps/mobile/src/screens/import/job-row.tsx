// One import as a card: its file, its status, and its progress while it runs.
import type { ReactNode } from 'react';

import { Badge, Beside, Button, Card, Column, Icon, ProgressBar, Row, Text } from '../../components/kit';
import { space, type Tone } from '../../theme';

export interface JobStatus {
  label: string;
  tone: Tone;
}

interface JobRowProps {
  fileName: string;
  status: JobStatus;
  detail?: string;
  /** From 0 to 1, while it runs. */
  progress?: number;
  onPress?: () => void;
  onRetry?: () => void;
  /** Its cancel button or menu. */
  accessory?: ReactNode;
}

export function JobRow({ fileName, status, detail, progress, onPress, onRetry, accessory }: JobRowProps) {
  return (
    <Card onPress={onPress} accessory={accessory}>
      <Beside aside={<Badge label={status.label} tone={status.tone} />}>
        <Row>
          <Icon name="file" color="secondary" />
          <Column grow>
            <Text variant="strong" numberOfLines={2}>
              {fileName}
            </Text>
          </Column>
        </Row>
      </Beside>
      {detail && <Text variant="secondary">{detail}</Text>}
      {progress !== undefined && <ProgressBar label={`${status.label} ${fileName}`} value={progress} />}
      {onRetry && (
        <Button
          variant="tinted"
          icon="refresh"
          label="Try again"
          onPress={onRetry}
          style={{ marginTop: space.xs }}
        />
      )}
    </Card>
  );
}
