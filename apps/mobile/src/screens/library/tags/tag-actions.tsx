// What can be done to a tag, in the whole workspace or in one bank.
import { TAG_COLORS, tagKey, tagNameSchema } from '@aqb/domain';
import {
  deleteTag,
  mergeTag,
  namesakeOf,
  recolorTag,
  renameTag,
  retagQuestions,
  type Tag,
  type TagUsage,
} from '@aqb/storage';

import { Chip, type MenuAction, Sheet, Text } from '../../../components/kit';
import { useTags } from '../../../hooks/use-tags';
import { askForName, askToConfirm } from '../../../stores/dialogs';
import type { Scope } from '../../../stores/library';
import { runAction, runChange } from '../../../workflows/actions';
import type { OpenSheet } from '../use-sheet';
import { ChipGroup, TagChoices } from './tag-choices';
import { chooseReach } from './tag-reach';

function MergeChoice({
  tag,
  onChoose,
  onClose,
}: {
  tag: Tag;
  onChoose: (into: Tag) => void;
  onClose: () => void;
}) {
  const others = useTags()?.filter(({ id }) => id !== tag.id);
  const choose = (into: Tag) => {
    onClose();
    onChoose(into);
  };
  return (
    <Sheet title={`Merge “${tag.name}” into`} onClose={onClose}>
      <Text color="secondary">
        {others?.length === 0
          ? 'There is no other tag to merge it into.'
          : 'Its questions and notes get the tag that you choose.'}
      </Text>
      <TagChoices label="Other tags" tags={others ?? []} onPress={choose} />
    </Sheet>
  );
}

export function tagActions(tag: TagUsage, scope: Scope, openSheet: OpenSheet): MenuAction[] {
  const { id, name } = tag;
  /** In the bank alone, the tag stays as it is and its questions there lose it, or get another. */
  const change = (verb: string, to: string | undefined, everywhere: () => void) =>
    chooseReach(tag, scope, openSheet, {
      verb,
      everywhere,
      inBank: () =>
        runChange(
          (count: number) => ({ code: to ? 'questionsRetagged' : 'questionsUntagged', count }),
          (tx) =>
            retagQuestions(tx, { filter: { ...scope, tagIds: [id] } }, { add: to ? [to] : [], remove: [id] }),
        ),
    });
  const merge = (into: Tag) =>
    change('Merge', into.name, () =>
      runChange({ code: 'tagMerged', name, to: into.name }, (tx) => mergeTag(tx, id, into.id)),
    );

  /** A name that another tag has already is an offer to merge the two. */
  async function rename() {
    const to = await askForName({
      title: 'Rename tag',
      confirmLabel: 'Rename',
      initial: name,
      schema: tagNameSchema,
    });
    if (to === null || to === name) return;
    const everywhere = () => runChange({ code: 'tagRenamed', name, to }, (tx) => renameTag(tx, id, to));
    // Another spelling is the same tag, so one bank cannot have its own.
    if (tagKey(to) === tagKey(name)) return everywhere();
    const namesake = await runAction((database) => database.read((db) => namesakeOf(db, id, to)));
    if (!namesake) return change('Rename', to, everywhere);
    const confirmed = await askToConfirm({
      title: 'Merge the two tags?',
      message: `“${namesake.name}” exists already. What is tagged “${name}” will have it instead.`,
      confirmLabel: 'Merge',
    });
    if (confirmed) await merge(namesake);
  }

  const recolor = () =>
    openSheet((close) => (
      <Sheet title={`Colour of “${name}”`} subtitle="In every bank and note" onClose={close}>
        <ChipGroup label="Colour">
          {TAG_COLORS.map((color) => (
            <Chip
              key={color}
              label={color.charAt(0).toUpperCase() + color.slice(1)}
              color={color}
              selected={color === tag.color}
              onPress={() => {
                close();
                void runChange({ code: 'tagRecolored', name, to: color }, (tx) => recolorTag(tx, id, color));
              }}
            />
          ))}
        </ChipGroup>
      </Sheet>
    ));
  return [
    { label: 'Rename', icon: 'edit', onPress: rename },
    { label: 'Change colour', icon: 'palette', onPress: recolor },
    {
      label: 'Merge into another tag',
      icon: 'merge',
      onPress: () => openSheet((close) => <MergeChoice tag={tag} onChoose={merge} onClose={close} />),
    },
    {
      label: 'Delete tag',
      icon: 'trash',
      destructive: true,
      onPress: () =>
        change('Delete', undefined, () => runChange({ code: 'tagDeleted', name }, (tx) => deleteTag(tx, id))),
    },
  ];
}
