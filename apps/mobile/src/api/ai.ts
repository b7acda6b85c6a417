// The AI calls that answer at once.
import {
  API_PATHS,
  type EditReply,
  type EditRequest,
  type GradeReply,
  type GradeRequest,
  type ImportJob,
  type ImportRequest,
  type TutorReply,
  type TutorRequest,
} from '@aqb/domain';

import { callAsLearner, SLOW_CALL } from './client';

const post =
  <Request, Reply>(url: string) =>
  (data: Request): Promise<Reply> =>
    callAsLearner({ ...SLOW_CALL, method: 'POST', url, data });

export const requestEdit = post<EditRequest, EditReply>(API_PATHS.aiEdit);
export const requestGrade = post<GradeRequest, GradeReply>(API_PATHS.aiGrade);
export const requestTutorReply = post<TutorRequest, TutorReply>(API_PATHS.aiTutor);

export const requestImport = post<ImportRequest, ImportJob>(API_PATHS.aiImport);

export const fetchImport = (id: string): Promise<ImportJob> =>
  callAsLearner({ url: `${API_PATHS.aiImport}/${id}` });
