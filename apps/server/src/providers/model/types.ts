// The one interface behind which every model provider stands.
import type { Answer, ImportProblem, LooseQuestion, QuestionContent, TutorTurn } from '@aqb/domain';

import type { DocumentPage, Picture } from '../documents/types';
import type { ModelFailure } from './failures';

export interface JobControl {
  /** Aborted when the job is cancelled or the server stops. */
  signal: AbortSignal;
  /** What `onPiece` was given before the job was interrupted. Those pieces are not asked for again. */
  finished: ReadonlyMap<string, unknown>;
  onPiece(key: string, result: unknown, progress: number): Promise<void>;
  onFailure(failure: ModelFailure): void;
}

export interface AnsweredQuestion {
  question: QuestionContent;
  answer: Answer;
  questionPictures: Picture[];
  /** The learner's photos and handwriting. */
  answerPictures: Picture[];
}

export interface ModelQuestion {
  question: QuestionContent & Partial<LooseQuestion>;
  /** Its printed number. */
  reference?: string;
  page?: number;
  /** A doubt about it that validation alone would not raise. */
  problem?: ImportProblem;
}

export interface JobResult {
  questions: ModelQuestion[];
  /** Pages that were not read, or only in part. */
  unread: number[];
}

export interface Mark {
  score: number;
  feedback: string;
}

/** A job gives what it could read. The other methods throw a `ModelFailure`. */
export interface StudyModel {
  /** True when the output is canned. */
  readonly sample: boolean;
  /** True when every paid call is to be answered with 402. */
  readonly refusesPayment: boolean;
  /** Questions as the pages have them, so one may lack its answer. */
  detect(pages: DocumentPage[], control: JobControl): Promise<JobResult>;
  generate(pages: DocumentPage[], count: number, control: JobControl): Promise<JobResult>;
  edit(question: QuestionContent, request: string, signal?: AbortSignal): Promise<QuestionContent>;
  grade(work: AnsweredQuestion, signal?: AbortSignal): Promise<Mark>;
  tutor(work: AnsweredQuestion, thread: TutorTurn[], signal?: AbortSignal): Promise<string>;
}
