// A device on real SQLite that uses a real server's AI, over a network that a test can spoil.
import { API_PATHS, ApiError, type ApiErrorBody, mediaFileName, type UploadReply } from '@aqb/domain';
import { AiClient, type AiTransport, type Database } from '@aqb/storage';

import type { Reply, TestUser } from './client';
import type { Network } from './sync-device';

export const noConnection = (): ApiError => new ApiError('The server cannot be reached.');

export function aiClientFor(user: TestUser, database: Database, network: Network): AiClient {
  async function call<Body>(request: () => Promise<Reply>): Promise<Body> {
    const { status, body } = await network(request);
    if (status >= 400) throw new ApiError((body as ApiErrorBody).message, body as ApiErrorBody);
    return body as Body;
  }
  const transport: AiTransport = {
    grade: (request) => call(() => user.post(API_PATHS.aiGrade, request)),
    tutor: (request) => call(() => user.post(API_PATHS.aiTutor, request)),
    edit: (request) => call(() => user.post(API_PATHS.aiEdit, request)),
    startImport: (request) => call(() => user.post(API_PATHS.aiImport, request)),
    readImport: (id) => call(() => user.get(`${API_PATHS.aiImport}/${id}`)),
    readRequest: (id) => call(() => user.get(`${API_PATHS.aiRequests}/${id}`)),
    cancelRequest: (id) => call(() => user.delete(`${API_PATHS.aiRequests}/${id}`)),
    uploadFile: async (name, bytes) => (await call<UploadReply>(() => user.upload(name, bytes, 'ai'))).id,
    downloadMedia: (id) => call(() => user.get(`${API_PATHS.media}/${mediaFileName(id)}`)),
    onBalanceChanged() {},
    onLateReply() {},
  };
  return new AiClient(database, transport);
}
