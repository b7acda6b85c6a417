// Chooses the questions of a run: all, unseen, wrong or favourite ones, narrowed by bank, folder, type and tags.
import {
  asksForUnseen,
  questionTypeSchema,
  toggled,
  QUESTION_TYPE_NAMES,
  type PracticeSource,
} from '@aqb/domain';
import { useState } from 'react';

import {
  Chip,
  ChoiceRow,
  Column,
  GroupHeading,
  Row,
  RowGroup,
  SegmentedControl,
} from '../../../components/kit';
import { TagChips } from '../../../components/tags/tag-chips';
import { inheritedConditions, type SourceChoices } from './source-choices';

const SETS = [
  { value: 'all', label: 'All' },
  { value: 'unseen', label: 'Unseen' },
  { value: 'wrong', label: 'Wrong' },
  { value: 'favorites', label: 'Favorites' },
] as const;
const ALL_TYPES = questionTypeSchema.options;
/** A value is its types in alphabetical order. */
const TYPE_CHOICES = [
  { value: '', label: 'Any type' },
  ...ALL_TYPES.map((type) => ({ value: type, label: QUESTION_TYPE_NAMES[type] })),
  ...ALL_TYPES.map((left) => ({
    value: ALL_TYPES.filter((type) => type !== left)
      .sort()
      .join(),
    label: `All but ${QUESTION_TYPE_NAMES[left].toLowerCase()}`,
  })),
];
const TAG_MATCHES = [
  { value: 'any', label: 'Any of these tags' },
  { value: 'all', label: 'All of these tags' },
] as const;
const TAGS_AT_FIRST = 8;
const TAGS_PER_PRESS = 100;

interface SourceFieldsProps {
  source: PracticeSource;
  choices: SourceChoices;
  onChange: (source: PracticeSource) => void;
}

export function SourceFields({ source, choices: { banks, folders, tags }, onChange }: SourceFieldsProps) {
  const [tagsOnShow, setTagsOnShow] = useState(TAGS_AT_FIRST);
  const { tagIds = [], types = [], tagMatch = 'any' } = source;
  const change = (parts: Partial<PracticeSource>) => onChange({ ...source, ...parts });
  const shownTags = tags.filter(({ id }, index) => index < tagsOnShow || tagIds.includes(id));
  const inherited = inheritedConditions(source);

  return (
    <Column>
      <GroupHeading>Questions</GroupHeading>
      <SegmentedControl
        label="Questions"
        options={SETS}
        value={
          source.inWrongSet
            ? 'wrong'
            : source.favorite
              ? 'favorites'
              : asksForUnseen(source)
                ? 'unseen'
                : 'all'
        }
        onChange={(set) =>
          change({
            inWrongSet: set === 'wrong',
            favorite: set === 'favorites',
            statuses: set === 'unseen' ? ['unseen'] : undefined,
          })
        }
      />
      <RowGroup>
        <ChoiceRow
          title="Bank"
          icon="library"
          value={source.bankId}
          choices={[
            { value: undefined, label: 'All banks' },
            ...banks.map(({ id, name, questionCount }) => ({
              value: id,
              label: name,
              detail: questionCount.toLocaleString(),
            })),
          ]}
          onChange={(bankId) =>
            bankId !== source.bankId && change({ bankId, folderId: undefined, tagIds: undefined })
          }
        />
        {folders.length > 0 && (
          <ChoiceRow
            title="Folder"
            icon="folder"
            value={source.folderId}
            choices={[
              { value: undefined, label: 'Whole bank' },
              ...folders.map(({ id, name, depth }) => ({ value: id, label: name, depth })),
            ]}
            onChange={(folderId) => change({ folderId })}
          />
        )}
        <ChoiceRow
          title="Type"
          icon="list"
          value={types.length < ALL_TYPES.length ? [...types].sort().join() : ''}
          choices={TYPE_CHOICES}
          onChange={(chosen) => change({ types: ALL_TYPES.filter((type) => chosen.includes(type)) })}
        />
      </RowGroup>
      {tags.length + inherited.length > 0 && (
        <Row wrap role="group" aria-label="Tags and filters" style={{ rowGap: 0 }}>
          {inherited.map(({ label, without }) => (
            <Chip
              key={label}
              label={label}
              spokenLabel={`Remove: ${label}`}
              icon="filter"
              trailingIcon="close"
              onPress={() => onChange(without)}
            />
          ))}
          <TagChips
            tags={shownTags}
            chosenIds={tagIds}
            onPress={({ id }) => change({ tagIds: toggled(tagIds, id) })}
          />
          {shownTags.length < tags.length && (
            <Chip
              label="More tags"
              trailingIcon="chevronDown"
              onPress={() => setTagsOnShow(tagsOnShow + TAGS_PER_PRESS)}
            />
          )}
        </Row>
      )}
      {tagIds.length > 1 && (
        <SegmentedControl
          label="Tag match"
          options={TAG_MATCHES}
          value={tagMatch}
          onChange={(match) => change({ tagMatch: match })}
        />
      )}
    </Column>
  );
}
