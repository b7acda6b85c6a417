// Chooses tags by name: it suggests those that exist, and takes any other name as a new one.
import { foldForSearch, LIMITS, tagKey, tagNameSchema } from '@aqb/domain';
import type { Tag } from '@aqb/storage';
import { useImperativeHandle, useState, type Ref } from 'react';

import { useTags } from '../../hooks/use-tags';
import { Chip } from '../kit/chip';
import { Column } from '../kit/layout';
import { TextField } from '../kit/text-field';
import { ChipWrap } from './chip-wrap';

export interface TagFieldHandle {
  /**
   * Takes a name that is still being typed, as a phone's Save button blurs no field, and gives all the names. One
   * that is too long is among them, so that saving is refused: `tagProblemIn` tells beforehand.
   */
  finish: () => string[];
}

interface TagFieldProps {
  /** Names, which `ensureTags` turns into tags on saving. */
  value: readonly string[];
  onChange: (names: string[]) => void;
  label?: string;
  ref?: Ref<TagFieldHandle>;
}

const MOST_SUGGESTED = 8;
const COMMA = /[,，\n]/;
/** In a browser, pressing a suggestion would first blur the field, which adds the half-typed name. */
const KEEPS_FOCUS = { onMouseDown: (event: { preventDefault: () => void }) => event.preventDefault() };

/** Names that start with what was typed come first. */
function suggest(tags: readonly Tag[], typed: string): Tag[] {
  const wanted = foldForSearch(typed);
  return tags
    .map((tag) => ({ tag, at: foldForSearch(tag.name).indexOf(wanted) }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => Math.sign(a.at) - Math.sign(b.at))
    .slice(0, MOST_SUGGESTED)
    .map(({ tag }) => tag);
}

export function TagField({ value, onChange, label = 'Tags', ref }: TagFieldProps) {
  const tags = useTags() ?? [];
  const [typed, setTyped] = useState('');
  const tagNamed = (name: string) => tags.find((tag) => tagKey(tag.name) === tagKey(name));
  const isAmong = (names: readonly string[], name: string) =>
    names.some((each) => tagKey(each) === tagKey(name));

  /** A name that is too long stays in the field, beside its error. */
  function add(names: readonly string[], rest = ''): string[] {
    const all = [...value];
    const refused: string[] = [];
    for (const name of names.map((each) => each.trim()).filter(Boolean)) {
      if (name.length > LIMITS.tagName) refused.push(name);
      else if (!isAmong(all, name)) all.push(tagNamed(name)?.name ?? name);
    }
    setTyped([...refused, rest].filter(Boolean).join(', '));
    if (all.length > value.length) onChange(all);
    return [...all, ...refused];
  }
  const finish = () => add(typed.split(COMMA));
  useImperativeHandle(ref, () => ({ finish }));

  function type(text: string) {
    const names = text.split(COMMA);
    if (names.length > 1) add(names.slice(0, -1), names.at(-1)?.trimStart());
    else setTyped(text);
  }

  const name = typed.trim();
  const error = name ? tagNameSchema.safeParse(name).error?.issues[0]?.message : undefined;
  const isNew = name !== '' && !error && !tagNamed(name) && !isAmong(value, name);
  const suggestions = suggest(
    tags.filter((tag) => !isAmong(value, tag.name)),
    name,
  );

  return (
    <Column gap="none">
      <TextField
        label={label}
        placeholder="Type a tag"
        value={typed}
        error={error}
        onChangeText={type}
        onSubmitEditing={finish}
        onBlur={finish}
        submitBehavior="submit"
        enterKeyHint="done"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChipWrap {...KEEPS_FOCUS}>
        {value.map((chosen) => (
          <Chip
            key={chosen}
            label={chosen}
            spokenLabel={`Remove tag ${chosen}`}
            color={tagNamed(chosen)?.color ?? 'blue'}
            trailingIcon="close"
            onPress={() => onChange(value.filter((each) => each !== chosen))}
          />
        ))}
        {suggestions.map((tag) => (
          <Chip
            key={tag.id}
            icon="add"
            label={tag.name}
            spokenLabel={`Add tag ${tag.name}`}
            onPress={() => add([tag.name])}
          />
        ))}
        {isNew && <Chip icon="add" label={`Create “${name}”`} onPress={finish} />}
      </ChipWrap>
    </Column>
  );
}
