// Sessions, the account, its ledger and feedback.
import {
  type Account,
  API_PATHS,
  type FeedbackRequest,
  type LedgerPage,
  type PasswordChange,
  type SessionReply,
  type SessionRequest,
} from '@aqb/domain';

import { callAsLearner, callServer } from './client';

export const fetchHealth = (server: string): Promise<{ status?: string }> =>
  callServer(server, { url: API_PATHS.health, timeout: 10_000 });

export const startSession = (server: string, data: SessionRequest): Promise<SessionReply> =>
  callServer(server, { method: 'POST', url: API_PATHS.session, data });

export const endSession = (): Promise<void> => callAsLearner({ method: 'DELETE', url: API_PATHS.session });

export const fetchAccount = (): Promise<Account> => callAsLearner({ url: API_PATHS.account });

export const requestAccountDeletion = (): Promise<void> =>
  callAsLearner({ method: 'DELETE', url: API_PATHS.account });

export const changePassword = (data: PasswordChange): Promise<void> =>
  callAsLearner({ method: 'POST', url: API_PATHS.password, data });

export const fetchLedger = (before?: number): Promise<LedgerPage> =>
  callAsLearner({ url: API_PATHS.ledger, params: { before } });

export const sendFeedback = (data: FeedbackRequest): Promise<void> =>
  callAsLearner({ method: 'POST', url: API_PATHS.feedback, data });
