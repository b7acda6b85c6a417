// What the device needs of the server for AI.
import type {
  EditReply,
  EditRequest,
  GradeReply,
  GradeRequest,
  ImportJob,
  ImportRequest,
  MediaId,
  RequestState,
  TutorReply,
  TutorRequest,
} from '@aqb/domain';

import type { PaidKind } from './paid-requests';

/** A call that fails rejects with an `ApiError`. */
export interface AiTransport {
  grade(request: GradeRequest): Promise<GradeReply>;
  tutor(request: TutorRequest): Promise<TutorReply>;
  edit(request: EditRequest): Promise<EditReply>;
  startImport(request: ImportRequest): Promise<ImportJob>;
  readImport(id: string): Promise<ImportJob>;
  readRequest(id: string): Promise<RequestState>;
  cancelRequest(id: string): Promise<RequestState>;
  /** Resolves to the upload's id. `onProgress` gets 0 to 1. */
  uploadFile(name: string, bytes: Uint8Array, onProgress?: (part: number) => void): Promise<string>;
  downloadMedia(id: MediaId): Promise<Uint8Array>;
  /** Told when the server has taken or returned credits. */
  onBalanceChanged(): void;
  /** Told of something paid for that came when the learner was no longer waiting for it. */
  onLateReply(kind: PaidKind): void;
}

/** For work that has been stored, and goes on by itself. `finished` rejects only for a fault on the device. */
export interface Started {
  finished: Promise<void>;
}
