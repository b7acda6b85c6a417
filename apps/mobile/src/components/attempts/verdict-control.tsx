// An attempt's verdict, which the learner can always set, and the AI's feedback.
import type { Verdict } from '@aqb/domain';
import { judgeAttempt, type Attempt } from '@aqb/storage';

import { runAction, runChange } from '../../workflows/actions';
import { VERDICT_LOOKS } from '../kit/badge';
import { Banner } from '../kit/banner';
import { Column } from '../kit/layout';
import { RichText } from '../rich-text';
import { GroupHeading } from '../kit/row-group';
import { SegmentedControl } from '../kit/segmented-control';
import { LabelledCard } from './answer-review';

export const JUDGEMENTS = ['wrong', 'partial', 'right'] as const;
export type Judgement = (typeof JUDGEMENTS)[number];

const OPTIONS = JUDGEMENTS.map((value) => ({ value, label: VERDICT_LOOKS[value].label }));

export const judge = (attemptId: number, verdict: Judgement) =>
  runAction((database) => database.write((tx) => judgeAttempt(tx, attemptId, verdict)));

export const overrule = (attemptId: number, verdict: Judgement) =>
  runChange({ code: 'verdictChanged', verdict }, (tx) => judgeAttempt(tx, attemptId, verdict));

export function AiFeedback({ attempt: { aiFeedback, aiSample } }: { attempt: Attempt }) {
  if (aiFeedback === null) return null;
  return (
    <LabelledCard label="AI feedback">
      {aiSample && (
        <Banner tone="partial" message="This is a sample, not a real grade. Set the verdict yourself." />
      )}
      <RichText markdown={aiFeedback} />
    </LabelledCard>
  );
}

export function VerdictControl({ attempt: { id, verdict } }: { attempt: Attempt }) {
  return (
    <Column>
      <GroupHeading>{verdict === 'ungraded' ? 'Self grade' : 'Change the verdict'}</GroupHeading>
      <SegmentedControl<Verdict>
        label="Verdict"
        options={OPTIONS}
        value={verdict}
        onChange={(chosen) =>
          chosen !== 'ungraded' && void (verdict === 'ungraded' ? judge : overrule)(id, chosen)
        }
      />
    </Column>
  );
}
