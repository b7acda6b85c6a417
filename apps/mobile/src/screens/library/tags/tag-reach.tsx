// Before a tag is changed from inside one bank: how far the change would reach, and the choice of that bank alone.
import { counted } from '@aqb/domain';
import { readTagReach, type TagReach, type TagUsage } from '@aqb/storage';

import { ListRow, RowGroup, Sheet } from '../../../components/kit';
import type { Scope } from '../../../stores/library';
import { runAction } from '../../../workflows/actions';
import type { OpenSheet } from '../use-sheet';

const describeReach = ({ questionCount, bankCount, noteCount }: TagReach) =>
  `${counted(questionCount, 'question')} in ${counted(bankCount, 'bank')}${noteCount > 0 ? ` and ${counted(noteCount, 'note')}` : ''}`;

interface ReachChoice {
  /** Such as "Delete". */
  verb: string;
  inBank: () => void;
  everywhere: () => void;
}

/** Asks only when the tag is on something that the list of tags does not count. */
export async function chooseReach(
  tag: TagUsage,
  { workspaceId, bankId }: Scope,
  openSheet: OpenSheet,
  { verb, inBank, everywhere }: ReachChoice,
): Promise<void> {
  if (bankId === undefined) return everywhere();
  const reach = await runAction((database) => database.read((db) => readTagReach(db, workspaceId, tag.id)));
  if (!reach) return;
  if (reach.bankCount <= 1 && reach.noteCount === 0) return everywhere();
  openSheet((close) => {
    const choosing = (act: () => void) => () => {
      close();
      act();
    };
    return (
      <Sheet title={`${verb} “${tag.name}”`} subtitle="It is used outside this bank too" onClose={close}>
        <RowGroup>
          <ListRow
            icon="book"
            title="In this bank only"
            subtitle={counted(tag.questionCount, 'question')}
            chevron={false}
            onPress={choosing(inBank)}
          />
          <ListRow
            icon="workspace"
            title="Everywhere"
            subtitle={describeReach(reach)}
            chevron={false}
            onPress={choosing(everywhere)}
          />
        </RowGroup>
      </Sheet>
    );
  });
}
