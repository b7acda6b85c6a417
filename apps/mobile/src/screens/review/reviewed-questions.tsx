// Review → Wrong and Review → Favorites.
import type { QuestionFilter } from '@aqb/domain';
import { findQuestions, type ListedQuestion } from '@aqb/storage';
import { useState } from 'react';

import { Empty, IconButton, PagedList } from '../../components/kit';
import { ExportSheet } from '../../components/export-sheet';
import { QuestionCard } from '../../components/questions/question-card';
import { usePagedQuery } from '../../hooks/use-live-query';
import { useTags } from '../../hooks/use-tags';
import { SegmentFrame, useBankFilter, type SegmentProps } from './segment';

const SETS = {
  wrong: {
    name: 'Wrong questions',
    condition: { inWrongSet: true },
    sort: 'missed',
    empty: (
      <Empty
        icon="right"
        tone="right"
        title="No wrong questions"
        message="A question that you miss waits here until you get it right twice in a row."
      />
    ),
  },
  favorites: {
    name: 'Favorite questions',
    condition: { favorite: true },
    sort: 'position',
    empty: (
      <Empty
        icon="star"
        tone="partial"
        title="No favorites"
        message="Tap the star on a question to keep it here."
      />
    ),
  },
} as const;

export function ReviewedQuestions({
  set,
  workspaceId,
  detail,
  switcher,
}: SegmentProps & { set: keyof typeof SETS }) {
  const { name, condition, sort, empty } = SETS[set];
  const [exporting, setExporting] = useState(false);
  const tags = useTags();
  const { banks, bankId, chip } = useBankFilter(workspaceId);
  const filter: QuestionFilter = { workspaceId, bankId, ...condition };
  // Each row carries the count, which its read has already paid for.
  const questions = usePagedQuery<ListedQuestion & { total: number }>(
    async (db, { after, limit }) => {
      const { items, total } = await findQuestions(db, { filter, sort }, after, limit);
      return items.map((item) => ({ ...item, total }));
    },
    [filter],
  );
  const total = questions.items && (questions.items[0]?.total ?? 0);
  const severalBanks = banks.length > 1;

  return (
    <SegmentFrame
      switcher={switcher}
      total={total}
      noun="question"
      filters={severalBanks && chip}
      source={filter}
      actions={
        <IconButton icon="share" label="Export" disabled={!total} onPress={() => setExporting(true)} />
      }
    >
      <PagedList
        source={questions}
        keyOf={({ id }) => id}
        empty={empty}
        renderItem={(question) => (
          <QuestionCard
            question={question}
            tags={tags}
            placeName={severalBanks ? banks.find(({ id }) => id === question.bankId)?.name : undefined}
            open={question.id === detail.openId}
            onPress={() => detail.open(question.id)}
          />
        )}
      />
      {exporting && <ExportSheet name={name} selection={{ filter }} onClose={() => setExporting(false)} />}
    </SegmentFrame>
  );
}
