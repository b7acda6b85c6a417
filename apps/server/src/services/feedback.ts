// Keeps learners' feedback for the operator.
import type { FeedbackRequest } from '@aqb/domain';
import { eq } from 'drizzle-orm';

import { storableText, type Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { feedback } from '../db/schema/feedback';

export async function saveFeedback(
  db: Db,
  userId: string,
  { requestId, message, appVersion }: FeedbackRequest,
) {
  await db
    .insert(feedback)
    .values({ userId, requestId, message: storableText(message), appVersion: storableText(appVersion) })
    .onConflictDoNothing();
}

/** Oldest first. */
export const listFeedback = (db: Db) =>
  db
    .select({
      email: users.email,
      message: feedback.message,
      appVersion: feedback.appVersion,
      createdAt: feedback.createdAt,
    })
    .from(feedback)
    .innerJoin(users, eq(users.id, feedback.userId))
    .orderBy(feedback.createdAt);
