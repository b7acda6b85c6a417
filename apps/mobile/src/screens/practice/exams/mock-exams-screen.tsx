// The workspace's mock exams, each ready to start.
import { counted, totalOf, type ExamPreset } from '@aqb/domain';
import { deleteExamPreset, drawExam, listExamPresets, startExam, type SavedPreset } from '@aqb/storage';

import {
  ActionMenu,
  Button,
  Card,
  Column,
  DoubleTapGuard,
  Empty,
  Failed,
  IconButton,
  Loading,
  Row,
  Screen,
  ScrollBody,
  Text,
} from '../../../components/kit';
import { UnfinishedRuns } from '../../../components/attempts';
import { useAction } from '../../../hooks/use-action';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useLiveQuery } from '../../../hooks/use-live-query';
import type { ScreenProps } from '../../../routes';
import { askToConfirm } from '../../../stores/dialogs';
import { useWorkspace } from '../../../stores/workspaces';
import { runChange } from '../../../workflows/actions';

function describePreset({ draw, rules: { minutes, passMark } }: ExamPreset): string {
  const size =
    draw.by === 'subfolder'
      ? 'One from each subfolder'
      : counted(draw.by === 'total' ? draw.count : totalOf(draw.quotas), 'question');
  return [size, minutes ? `${minutes} min` : 'No time limit', `Pass mark ${passMark}%`].join(' · ');
}

function PresetCard({ saved: { id: presetId, name, preset } }: { saved: SavedPreset }) {
  const navigation = useAppNavigation();
  const action = useAction();
  const start = () =>
    action.run(async (database) => {
      if (!preset) return;
      const { questionIds, wanted } = await database.read((db) => drawExam(db, preset));
      const { length } = questionIds;
      const goesAhead =
        length === 0 ||
        length === wanted ||
        (await askToConfirm({
          title: 'Start a shorter exam?',
          message: `It asks for ${counted(wanted, 'question')}, but can draw only ${length}.`,
          confirmLabel: 'Start anyway',
        }));
      if (goesAhead)
        navigation.navigate('Practice', { runId: await database.write((tx) => startExam(tx, presetId)) });
    });
  const remove = () =>
    void runChange({ code: 'examPresetDeleted', name }, (tx) => deleteExamPreset(tx, presetId));

  return (
    <Card>
      <Column gap="xs">
        <Text variant="title">{name}</Text>
        <Text variant="secondary">
          {preset ? describePreset(preset) : 'Its settings cannot be read. Edit it to set them again.'}
        </Text>
      </Column>
      <Row>
        <Button
          label="Start"
          spokenLabel={`Start ${name}`}
          icon="play"
          variant="tinted"
          grow
          disabled={!preset}
          busy={action.busy}
          onPress={start}
        />
        <ActionMenu
          label={`Actions for ${name}`}
          actions={[
            { label: 'Edit', icon: 'edit', onPress: () => navigation.navigate('ExamPreset', { presetId }) },
            { label: 'Delete', icon: 'trash', destructive: true, onPress: remove },
          ]}
        />
      </Row>
    </Card>
  );
}

export function MockExamsScreen({ navigation, route }: ScreenProps<'MockExams'>) {
  const { id: workspaceId } = useWorkspace();
  const {
    data: presets,
    error,
    reload,
  } = useLiveQuery((db) => listExamPresets(db, workspaceId), [workspaceId]);
  const add = () => navigation.navigate('ExamPreset', { source: route.params?.source });

  function body() {
    if (error) return <Failed error={error} onRetry={reload} />;
    if (!presets) return <Loading />;
    if (presets.length === 0) {
      return (
        <Empty
          icon="exam"
          title="No mock exams yet"
          message="Set one up like the real paper, with a time limit and a pass mark."
        >
          <Button label="Set up a mock exam" onPress={add} />
        </Empty>
      );
    }
    return (
      <ScrollBody>
        <UnfinishedRuns onlyExam />
        <DoubleTapGuard>
          {presets.map((saved) => (
            <PresetCard key={saved.id} saved={saved} />
          ))}
        </DoubleTapGuard>
        <Text variant="secondary" centered>
          Past results are in Review, under History.
        </Text>
      </ScrollBody>
    );
  }
  return (
    <Screen title="Mock exams" actions={<IconButton icon="add" label="New mock exam" onPress={add} />}>
      {body()}
    </Screen>
  );
}
