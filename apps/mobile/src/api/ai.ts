// The AI calls, and asking after or cancelling one.
import { API_PATHS, type ImportJob, type RequestState } from '@aqb/domain';

import { callAsLearner, SLOW_CALL } from './client';

export const postPaidRequest = <Reply>(url: string, data: object): Promise<Reply> =>
  callAsLearner({ ...SLOW_CALL, method: 'POST', url, data });

export const fetchImport = (id: string): Promise<ImportJob> =>
  callAsLearner({ url: `${API_PATHS.aiImport}/${id}` });

export const fetchRequest = (id: string): Promise<RequestState> =>
  callAsLearner({ url: `${API_PATHS.aiRequests}/${id}` });

export const cancelRequest = (id: string): Promise<RequestState> =>
  callAsLearner({ method: 'DELETE', url: `${API_PATHS.aiRequests}/${id}` });
