// The provider for a real model behind any OpenAI-compatible endpoint.
import { questionContentSchema, type QuestionContent, type TutorTurn } from '@aqb/domain';

import type { DocumentPage } from '../documents/types';
import { joinDetections } from './answer-key';
import { ChatClient, type Endpoint } from './chat-client';
import { cutText, PIECE_LENGTH, piecesOf, shareOf } from './pieces';
import {
  detectionSchema,
  detectPrompt,
  editPrompt,
  generatePrompt,
  generationSchema,
  gradePrompt,
  markSchema,
  tutorPrompt,
  type Detection,
} from './prompts';
import {
  ModelFailure,
  type AnsweredQuestion,
  type DetectedQuestion,
  type JobControl,
  type Material,
  type StudyModel,
} from './types';

const QUESTIONS_PER_REPLY = 8;

export class ChatModel implements StudyModel {
  readonly sample = false;
  readonly refusesPayment = false;
  private readonly chat: ChatClient;

  constructor(endpoint: Endpoint) {
    this.chat = new ChatClient(endpoint);
  }

  async detect({ pages }: Material, { signal, onProgress }: JobControl): Promise<DetectedQuestion[]> {
    const pieces = piecesOf(pages);
    const detections: Detection[] = [];
    for (const [index, piece] of pieces.entries()) {
      detections.push(...(await this.detectIn(piece, pieces[index + 1], signal)));
      await onProgress((index + 1) / pieces.length);
    }
    return joinDetections(detections).map((question) => ({ question }));
  }

  /** A piece that holds more questions than fit in one reply is read again in smaller parts. */
  private async detectIn(
    piece: DocumentPage,
    next: DocumentPage | undefined,
    signal: AbortSignal,
  ): Promise<Detection[]> {
    try {
      return [await this.chat.askForObject(detectionSchema, detectPrompt(piece, next), signal)];
    } catch (error) {
      const wasCutOff = error instanceof ModelFailure && error.kind === 'cutOff';
      if (!wasCutOff || piece.text.length < PIECE_LENGTH / 4) throw error;
      const parts = cutText(piece.text, Math.ceil(piece.text.length * 0.6)).map((text) => ({ text }));
      const detections: Detection[] = [];
      for (const [index, part] of parts.entries()) {
        detections.push(...(await this.detectIn(part, parts[index + 1] ?? next, signal)));
      }
      return detections;
    }
  }

  async generate(
    { pages }: Material,
    count: number,
    { signal, onProgress }: JobControl,
  ): Promise<QuestionContent[]> {
    const pieces = piecesOf(pages);
    const written: QuestionContent[] = [];
    let asked = 0;
    for (const [index, piece] of pieces.entries()) {
      for (let left = shareOf(count, index, pieces.length); left > 0; left -= QUESTIONS_PER_REPLY) {
        const wanted = Math.min(left, QUESTIONS_PER_REPLY);
        const prompt = generatePrompt(piece, wanted, written);
        const { questions } = await this.chat.askForObject(generationSchema, prompt, signal);
        written.push(...questions.slice(0, wanted));
        await onProgress((asked += wanted) / count);
      }
    }
    return written;
  }

  edit(question: QuestionContent, request: string): Promise<QuestionContent> {
    return this.chat.askForObject(questionContentSchema, editPrompt(question, request));
  }

  async grade(work: AnsweredQuestion): Promise<{ score: number; feedback: string }> {
    const { score, feedback } = await this.chat.askForObject(markSchema, gradePrompt(work));
    return { score: Math.floor(score), feedback };
  }

  tutor(work: AnsweredQuestion, thread: TutorTurn[]): Promise<string> {
    return this.chat.askForText(tutorPrompt(work, thread));
  }
}
