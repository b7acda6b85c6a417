// Writes or edits the preset of a mock exam.
import { counted, questionTypeSchema, sourceKey, QUESTION_TYPE_NAMES, type ExamPreset } from '@aqb/domain';
import { drawExam, readExamPreset, saveExamPreset } from '@aqb/storage';
import { useState } from 'react';

import {
  Button,
  Column,
  Empty,
  Failed,
  FieldError,
  IconButton,
  ignoreSecondTap,
  Loading,
  RowGroup,
  Screen,
  ScrollBody,
  SwitchRow,
  Text,
  TextField,
} from '../../../components/kit';
import { useAction } from '../../../hooks/use-action';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useDraft } from '../../../hooks/use-draft';
import { useLiveQuery } from '../../../hooks/use-live-query';
import type { ScreenProps } from '../../../routes';
import { useWorkspace } from '../../../stores/workspaces';
import { readSourceChoices } from '../setup/source-choices';
import { SourceFields } from '../setup/source-fields';
import { DrawFields, groupsFor } from './draw-fields';
import { NumberRow } from './number-row';
import { formOf, newPreset, presetFormSchema, readForm, type PresetForm } from './preset-form';

const PRESET_GONE = <Empty icon="exam" tone="neutral" title="This mock exam has been deleted" />;

/** How many questions the draw would give now. */
function DrawSize({ source, draw }: Pick<ExamPreset, 'source' | 'draw'>) {
  const drawn = useLiveQuery((db) => drawExam(db, { source, draw }), [source, draw]).data;
  const { length = 0 } = drawn?.questionIds ?? {};
  const short = drawn && (length === 0 || length < drawn.wanted);
  const words =
    length === 0
      ? 'No questions match.'
      : `Only ${length} of the ${drawn?.wanted} questions are there to draw.`;
  return (
    <Text variant="secondary" color={short ? 'partial' : 'secondary'} centered aria-live="polite">
      {short ? words : drawn ? counted(length, 'question') : ' '}
    </Text>
  );
}

function PresetEditor({ title, presetId, saved }: { title: string; presetId?: number; saved: ExamPreset }) {
  const navigation = useAppNavigation();
  const action = useAction();
  const draft = useDraft(`exam-preset:${presetId ?? sourceKey(saved.source)}`, presetFormSchema);
  const [triedToSave, setTriedToSave] = useState(false);
  const form = draft.value ?? formOf(saved);
  const { source } = form;
  const choices = useLiveQuery((db) => readSourceChoices(db, source), [source.workspaceId, source.bankId]);
  if (!draft.loaded || !choices.data)
    return (
      <Screen title={title}>
        {choices.error ? <Failed error={choices.error} onRetry={choices.reload} /> : <Loading />}
      </Screen>
    );

  const groups = groupsFor(form, choices.data);
  const { preset, draw, errors: problems } = readForm(form, groups);
  const errors = triedToSave ? problems : {};
  const change = (parts: Partial<PresetForm>) => draft.set({ ...form, ...parts });
  const save = () =>
    action.run(async (database) => {
      setTriedToSave(true);
      if (!preset) return;
      await database.write((tx) => saveExamPreset(tx, preset, presetId));
      draft.discard();
      ignoreSecondTap();
      navigation.goBack();
    });

  return (
    <Screen
      title={title}
      subtitle={draft.value && 'Not saved'}
      actions={draft.value && <IconButton icon="undo" label="Discard changes" onPress={draft.discard} />}
      footer={
        <>
          {triedToSave && !preset ? (
            <Text variant="secondary" color="wrong" centered>
              {errors.name ?? 'Correct the marked fields.'}
            </Text>
          ) : (
            draw && <DrawSize source={source} draw={draw} />
          )}
          <Button label="Save" busy={action.busy} onPress={save} />
        </>
      }
    >
      <ScrollBody>
        <TextField
          label="Name"
          selectTextOnFocus
          value={form.name}
          error={errors.name}
          onChangeText={(name) => change({ name })}
        />
        <SourceFields source={source} choices={choices.data} onChange={(next) => change({ source: next })} />
        <DrawFields form={form} groups={groups} errors={errors} onChange={change} />
        <Column>
          <RowGroup heading="Points for each question">
            {questionTypeSchema.options.map((type) => (
              <NumberRow
                key={type}
                title={QUESTION_TYPE_NAMES[type]}
                label={`Points: ${QUESTION_TYPE_NAMES[type]}`}
                decimal
                value={form.points[type]}
                error={errors[type]}
                onChange={(points) => change({ points: { ...form.points, [type]: points } })}
              />
            ))}
          </RowGroup>
          <FieldError message={errors.points} />
        </Column>
        <RowGroup heading="Rules">
          <NumberRow
            title="Time limit in minutes"
            placeholder="None"
            value={form.minutes}
            error={errors.minutes}
            onChange={(minutes) => change({ minutes })}
          />
          <NumberRow
            title="Pass mark in percent"
            decimal
            value={form.passMark}
            error={errors.passMark}
            onChange={(passMark) => change({ passMark })}
          />
          <SwitchRow
            title="Shuffle options"
            value={form.shuffleOptions}
            onChange={(shuffleOptions) => change({ shuffleOptions })}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

export function ExamPresetScreen({ route }: ScreenProps<'ExamPreset'>) {
  const { id: workspaceId } = useWorkspace();
  const { presetId, source } = route.params ?? {};
  const stored = useLiveQuery(
    async (db) => (presetId === undefined ? null : readExamPreset(db, presetId)),
    [presetId],
  );
  const blank = newPreset(source?.workspaceId === workspaceId ? source : { workspaceId });
  if (presetId === undefined) return <PresetEditor title="New mock exam" saved={blank} />;

  const title = 'Edit mock exam';
  if (stored.data)
    return (
      <PresetEditor
        title={title}
        presetId={presetId}
        saved={stored.data.preset ?? { ...blank, name: stored.data.name }}
      />
    );
  const waiting = stored.data === null ? PRESET_GONE : <Loading />;
  return (
    <Screen title={title}>
      {stored.error ? <Failed error={stored.error} onRetry={stored.reload} /> : waiting}
    </Screen>
  );
}
