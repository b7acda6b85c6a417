// The one interface behind which every model provider stands.
import type { Answer, LooseQuestion, QuestionContent, TutorTurn } from '@aqb/domain';

import type { DocumentPage, Picture } from '../documents/types';

export interface Material {
  /** The uploaded file. */
  path: string;
  pages: DocumentPage[];
}

export interface JobControl {
  /** Aborted when the server stops. */
  signal: AbortSignal;
  onProgress(fraction: number): Promise<void>;
}

export interface AnsweredQuestion {
  question: QuestionContent;
  answer: Answer;
  questionPictures: Picture[];
  /** The learner's photos and handwriting. */
  answerPictures: Picture[];
}

export interface DetectedQuestion {
  question: QuestionContent & Partial<LooseQuestion>;
  /** A doubt about it that validation alone would not raise. */
  problem?: string;
}

export interface StudyModel {
  /** True when the output is canned. */
  readonly sample: boolean;
  /** True when every paid call is to be answered with 402. */
  readonly refusesPayment: boolean;
  /** Questions as the material has them, so one may lack its answer. */
  detect(material: Material, control: JobControl): Promise<DetectedQuestion[]>;
  generate(material: Material, count: number, control: JobControl): Promise<QuestionContent[]>;
  edit(question: QuestionContent, request: string): Promise<QuestionContent>;
  grade(work: AnsweredQuestion): Promise<{ score: number; feedback: string }>;
  tutor(work: AnsweredQuestion, thread: TutorTurn[]): Promise<string>;
}

/** Why a model gave no result. The message is for the learner, and the cause for the operator's log. */
export class ModelFailure extends Error {
  constructor(
    readonly kind: keyof typeof FAILURE_MESSAGES,
    cause?: unknown,
  ) {
    super(FAILURE_MESSAGES[kind], { cause });
  }
}

const FAILURE_MESSAGES = {
  malformed: "The AI's reply could not be used.",
  cutOff: "The AI's reply was cut off.",
  slow: 'The AI took too long to reply.',
  busy: 'The AI is busy.',
  unavailable: 'The AI is not available.',
  rejected: 'The AI turned the request down. It may be too long, or hold images that this model cannot read.',
};
