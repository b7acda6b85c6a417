// Study plans. What the learner remembers is no record: each device works it out from attempts.
import { z } from 'zod';

import { dailyAmountSchema } from '../../planning/plan';
import type { KindDeclaration } from '../declaration';
import { reference } from './fields';

export const PLANNING_RECORDS = {
  studyPlans: {
    noun: 'study plan',
    owner: 'workspaceId',
    pulled: 'first',
    fields: {
      workspaceId: reference('workspaces'),
      startDay: { schema: z.iso.date(), stamp: 'datedAt' },
      examDay: { schema: z.iso.date().nullable(), stamp: 'datedAt' },
      dailyAmount: { schema: dailyAmountSchema },
    },
  },
  planBanks: {
    noun: 'planned bank',
    owner: 'planId',
    linkEnds: ['planId', 'bankId'],
    pulled: 'first',
    fields: { planId: reference('studyPlans'), bankId: reference('banks') },
  },
} as const satisfies Record<string, KindDeclaration>;
