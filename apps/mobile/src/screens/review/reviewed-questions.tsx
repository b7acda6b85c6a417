// Review → Wrong and Review → Favorites, which are browsed and read like a bank.
import { useMemo, type ReactNode } from 'react';

import type { QuestionSet } from '../../stores/library';
import { QuestionBrowser } from '../library/browser/question-browser';
import { QuestionPanes } from '../library/reading/question-panes';
import type { SegmentProps } from './segment';

interface ReviewedQuestionsProps extends SegmentProps {
  set: QuestionSet;
  placeholder: ReactNode;
}

export function ReviewedQuestions({
  set,
  workspaceId,
  detail,
  switcher,
  placeholder,
}: ReviewedQuestionsProps) {
  const scope = useMemo(() => ({ workspaceId, set }), [workspaceId, set]);
  return (
    <QuestionPanes
      scope={scope}
      reading={detail}
      renderList={(reading) => <QuestionBrowser scope={scope} reading={reading} above={switcher} />}
      placeholder={placeholder}
    />
  );
}
