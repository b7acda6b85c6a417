// The banks, folders and tags that a run can be drawn from, and the words for a choice among them.
import { asksForUnseen, practiceSourceSchema, type PracticeSource } from '@aqb/domain';
import { listBanks, listFoldersInTreeOrder, listTagsInUse, type Reader } from '@aqb/storage';

/** A link may have been cut short or edited, and setup then opens with nothing chosen. */
export function sourceFromLink(text: string): PracticeSource | undefined {
  try {
    return practiceSourceSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export async function readSourceChoices(db: Reader, { workspaceId, bankId }: PracticeSource) {
  return {
    banks: await listBanks(db, workspaceId, 'name'),
    folders: bankId === undefined ? [] : await listFoldersInTreeOrder(db, bankId),
    tags: await listTagsInUse(db, { workspaceId, bankId }),
  };
}

export type SourceChoices = Awaited<ReturnType<typeof readSourceChoices>>;

/** Such as "Physics · Optics". */
export function titleOf(source: PracticeSource, { banks, folders, tags }: SourceChoices): string {
  const parts = [
    banks.find(({ id }) => id === source.bankId)?.name,
    folders.find(({ id }) => id === source.folderId)?.name,
    tags
      .filter(({ id }) => source.tagIds?.includes(id))
      .map(({ name }) => name)
      .join(', '),
  ];
  return parts.filter(Boolean).join(' · ');
}

/** The conditions that came with the list that opened setup, and have no control of their own here. */
export function inheritedConditions(source: PracticeSource): { label: string; without: PracticeSource }[] {
  const labels: [keyof PracticeSource, string | false | undefined][] = [
    ['search', !!source.search?.trim() && `Matching “${source.search}”`],
    [
      'statuses',
      !!source.statuses?.length &&
        (!asksForUnseen(source) || source.inWrongSet || source.favorite) &&
        'By status',
    ],
    ['paused', source.paused && 'Paused, so not practised'],
    ['sources', !!source.sources?.length && 'Some origins only'],
    ['lastResults', !!source.lastResults?.length && 'By last result'],
    ['excludedTagIds', !!source.excludedTagIds?.length && 'Without some tags'],
    ['untagged', source.untagged && 'Untagged'],
    ['favorite', source.favorite && source.inWrongSet && 'Favorites'],
    ['answered', source.answered && 'From History'],
  ];
  return labels.flatMap(([part, label]) =>
    label ? { label, without: { ...source, [part]: undefined } } : [],
  );
}
