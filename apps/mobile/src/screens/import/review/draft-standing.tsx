// How a draft stands to the learner's bank: what an update would change, and the tick that decides.
import type { QuestionContent } from '@aqb/domain';
import { acceptDrafts, type DraftRelation, type ImportDraft } from '@aqb/storage';

import { Badge, Card, Checkbox } from '../../../components/kit';
import { QuestionDiff } from '../../../components/questions';
import { runAction } from '../../../workflows/actions';
import { RELATIONS } from './wording';

const TICKS: Record<DraftRelation, string> = {
  duplicate: 'Add it again anyway',
  repeat: 'Add it again anyway',
  changed: 'Update the question in the bank',
  conflict: 'Replace my version with this one',
  gone: 'Move it to Trash',
};

interface DraftStandingProps {
  importId: number;
  draft: ImportDraft;
  /** The draft as it is being edited. */
  shown: QuestionContent;
  /** The bank's question. */
  saved: QuestionContent | null;
}

export function DraftStanding({
  importId,
  draft: { id, relation, accepted, problem },
  shown,
  saved,
}: DraftStandingProps) {
  if (!relation) return null;
  const accept = (wanted: boolean) =>
    void runAction((database) => database.write((tx) => acceptDrafts(tx, importId, id, wanted)));
  return (
    <Card>
      <Badge {...RELATIONS[relation]} />
      {saved && relation !== 'duplicate' && <QuestionDiff before={saved} after={shown} />}
      {!problem && <Checkbox label={TICKS[relation]} checked={accepted} onChange={accept} />}
    </Card>
  );
}
