// The loaded rows of a list of questions, and its exact size.
import { parseSearch, type QuestionListing } from '@aqb/domain';
import { findQuestions, type ListedQuestion } from '@aqb/storage';

import { usePagedQuery } from '../../../hooks/use-live-query';

/** A row carries what its own read found, so that the count and the marks never run ahead of the rows. */
export interface QuestionRow extends ListedQuestion {
  total: number;
  terms: string[];
}

export function useQuestionPages(listing: QuestionListing) {
  const pages = usePagedQuery<QuestionRow>(
    async (db, { after, limit }) => {
      const { items, total } = await findQuestions(db, listing, after, limit);
      const { wanted: terms } = parseSearch(listing.filter.search ?? '');
      return items.map((item) => ({ ...item, total, terms }));
    },
    [listing],
  );
  return { ...pages, total: pages.items?.[0]?.total ?? 0 };
}

export type QuestionPages = ReturnType<typeof useQuestionPages>;
