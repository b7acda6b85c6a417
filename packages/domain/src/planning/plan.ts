// What a learner sets for a study plan. Dates are the learner's own, as `2027-01-31`.
import { z } from 'zod';

const MOST_A_DAY = 2_000;
const AMOUNT_RULE = `Enter a whole number from 1 to ${MOST_A_DAY.toLocaleString('en')}.`;

export const dailyAmountSchema = z.int(AMOUNT_RULE).min(1, AMOUNT_RULE).max(MOST_A_DAY, AMOUNT_RULE);

export const planSettingsSchema = z.object({
  bankIds: z.array(z.int()).min(1, 'Choose at least one bank.'),
  examDay: z.iso.date('Choose the date of the exam.').nullable(),
  /** Answers a day, new and reviewed together. */
  dailyAmount: dailyAmountSchema,
});
export type PlanSettings = z.infer<typeof planSettingsSchema>;
