// What can be done to a tag.
import { TAG_COLORS, tagNameSchema } from '@aqb/domain';
import { deleteTag, mergeTag, namesakeOf, recolorTag, renameTag, type Tag } from '@aqb/storage';

import { Chip, type MenuAction, Sheet, Text } from '../../../components/kit';
import { useTags } from '../../../hooks/use-tags';
import { offerUndo, runChange } from '../../../workflows/actions';
import { getDatabase } from '../../../stores/database';
import { askForName, askToConfirm } from '../../../stores/dialogs';
import type { OpenSheet } from '../use-sheet';
import { ChipGroup, TagChoices } from './tag-choices';

const merge = (tag: Tag, into: Tag) =>
  runChange({ code: 'tagMerged', name: tag.name, to: into.name }, (tx) => mergeTag(tx, tag.id, into.id));

/** A name that another tag has already is an offer to merge the two. */
async function rename(tag: Tag) {
  let namesake: Tag | undefined;
  await askForName({
    title: 'Rename tag',
    confirmLabel: 'Rename',
    initial: tag.name,
    schema: tagNameSchema,
    save: async (name) => {
      namesake = await getDatabase().read((db) => namesakeOf(db, tag.id, name));
      if (!namesake)
        offerUndo(
          await getDatabase().change({ code: 'tagRenamed', name: tag.name, to: name }, (tx) =>
            renameTag(tx, tag.id, name),
          ),
        );
    },
  });
  if (!namesake) return;
  const confirmed = await askToConfirm({
    title: 'Merge the two tags?',
    message: `“${namesake.name}” exists already. Questions and notes tagged “${tag.name}” will have it instead.`,
    confirmLabel: 'Merge',
  });
  if (confirmed) await merge(tag, namesake);
}

function MergeChoice({ tag, onClose }: { tag: Tag; onClose: () => void }) {
  const others = useTags()?.filter(({ id }) => id !== tag.id);
  const choose = (into: Tag) => {
    onClose();
    void merge(tag, into);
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

export function tagActions(tag: Tag, openSheet: OpenSheet): MenuAction[] {
  const recolor = () =>
    openSheet((close) => (
      <Sheet title={`Colour of “${tag.name}”`} onClose={close}>
        <ChipGroup label="Colour">
          {TAG_COLORS.map((color) => (
            <Chip
              key={color}
              label={color.charAt(0).toUpperCase() + color.slice(1)}
              color={color}
              selected={color === tag.color}
              onPress={() => {
                close();
                void runChange({ code: 'tagRecolored', name: tag.name, to: color }, (tx) =>
                  recolorTag(tx, tag.id, color),
                );
              }}
            />
          ))}
        </ChipGroup>
      </Sheet>
    ));
  return [
    { label: 'Rename', icon: 'edit', onPress: () => rename(tag) },
    { label: 'Change colour', icon: 'palette', onPress: recolor },
    {
      label: 'Merge into another tag',
      icon: 'merge',
      onPress: () => openSheet((close) => <MergeChoice tag={tag} onClose={close} />),
    },
    {
      label: 'Delete tag',
      icon: 'trash',
      destructive: true,
      onPress: () => runChange({ code: 'tagDeleted', name: tag.name }, (tx) => deleteTag(tx, tag.id)),
    },
  ];
}
