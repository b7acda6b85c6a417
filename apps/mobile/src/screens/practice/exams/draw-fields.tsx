// How a mock exam's questions are drawn from its source.
import { questionTypeSchema, QUESTION_TYPE_NAMES } from '@aqb/domain';
import { useState } from 'react';

import { ChoiceRow, Column, FieldError, ListRow, RowGroup } from '../../../components/kit';
import type { SourceChoices } from '../setup/source-choices';
import { NumberRow } from './number-row';
import { quotaKey, type PresetForm, type QuotaGroup } from './preset-form';

const DRAWS = [
  { value: 'total', label: 'A total' },
  { value: 'folder', label: 'So many from each folder' },
  { value: 'tag', label: 'So many from each tag' },
  { value: 'type', label: 'So many of each type' },
  { value: 'subfolder', label: 'One from each subfolder' },
] as const;
const ROWS_PER_PRESS = 30;

interface NamedGroup extends QuotaGroup {
  name: string;
  depth?: number;
}

/** The folders below the source's own, in tree order. */
function foldersBelow({ folders }: SourceChoices, folderId: number | undefined): NamedGroup[] {
  const start = folders.findIndex(({ id }) => id === folderId);
  const top = (folders[start]?.depth ?? -1) + 1;
  const end = folders.findIndex(({ depth }, index) => index > start && depth < top);
  return folders
    .slice(start + 1, end < 0 ? undefined : end)
    .map(({ id, name, depth }) => ({ folderId: id, name, depth: depth - top }));
}

export function groupsFor({ by, source }: PresetForm, choices: SourceChoices): NamedGroup[] {
  if (by === 'folder') return foldersBelow(choices, source.folderId);
  if (by === 'tag') return choices.tags.map(({ id, name }) => ({ tagId: id, name }));
  return by === 'type'
    ? questionTypeSchema.options.map((type) => ({ type, name: QUESTION_TYPE_NAMES[type] }))
    : [];
}

function footnoteFor({ by, source }: PresetForm, groups: readonly NamedGroup[]): string {
  if (groups.length === 0 && by === 'tag') return 'These questions have no tags.';
  if (groups.length === 0 && by === 'folder')
    return source.bankId === undefined
      ? 'Choose a bank above to see its folders.'
      : 'There are no folders here.';
  return 'Questions that earlier mock exams did not use are drawn first.';
}

interface DrawFieldsProps {
  form: PresetForm;
  groups: readonly NamedGroup[];
  errors: Partial<Record<string, string>>;
  onChange: (parts: Partial<PresetForm>) => void;
}

export function DrawFields({ form, groups, errors, onChange }: DrawFieldsProps) {
  const [rowsOnShow, setRowsOnShow] = useState(ROWS_PER_PRESS);
  const shown = groups.filter(
    (group, index) => index < rowsOnShow || form.quotas[quotaKey(group)] !== undefined,
  );
  return (
    <Column>
      <RowGroup heading="Draw" footnote={footnoteFor(form, groups)}>
        <ChoiceRow title="Draw" choices={DRAWS} value={form.by} onChange={(by) => onChange({ by })} />
        {form.by === 'total' && (
          <NumberRow
            title="Number of questions"
            value={form.count}
            error={errors.count}
            onChange={(count) => onChange({ count })}
          />
        )}
        {shown.map((group) => {
          const key = quotaKey(group);
          return (
            <NumberRow
              key={key}
              title={group.name}
              label={`Questions from ${group.name}`}
              depth={group.depth}
              placeholder="0"
              value={form.quotas[key] ?? ''}
              error={errors[key]}
              onChange={(count) => onChange({ quotas: { ...form.quotas, [key]: count } })}
            />
          );
        })}
        {shown.length < groups.length && (
          <ListRow
            title="Show more"
            icon="chevronDown"
            chevron={false}
            onPress={() => setRowsOnShow(rowsOnShow + ROWS_PER_PRESS)}
          />
        )}
      </RowGroup>
      <FieldError message={errors.draw} />
    </Column>
  );
}
