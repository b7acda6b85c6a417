// Takes a document through the model a piece at a time. A piece that fails costs its own pages, not the job.
import { createHash } from 'node:crypto';

import type { QuestionContent } from '@aqb/domain';

import { cutText } from '../documents/cut-text';
import type { DocumentPage } from '../documents/types';
import { joinDetections } from './answer-key';
import type { CallOptions } from './chat-endpoint';
import type { ChatClient } from './chat-client';
import { failedAs, ModelFailure, MOST_FAILURES_IN_A_ROW, needsLess } from './failures';
import { type Piece, piecesOf, sampleOf, shareOf } from './pieces';
import { detectPrompt, generatePrompt } from './prompts';
import { type Detection, detectionShape, generationShape } from './reply-shapes';
import type { JobControl, JobResult } from './types';

const QUESTIONS_PER_REPLY = 8;
/** Characters. A shorter part would cut most questions in two. */
const SHORTEST_PART = 200;

const keyOf = ({ pages, text }: Piece) =>
  createHash('sha256')
    .update(JSON.stringify([pages, text]))
    .digest('hex');

export class ChatJob {
  /** The length of text that is sent at once. It shrinks when the model cannot cope, and stays so while that helps. */
  private room = Infinity;
  private isBlind = false;
  private readonly options: CallOptions;

  constructor(
    private readonly chat: ChatClient,
    private readonly control: JobControl,
  ) {
    this.options = { signal: control.signal, patient: true };
  }

  async detect(pages: DocumentPage[]): Promise<JobResult> {
    const pieces = piecesOf(pages);
    const detections: (Detection & { page?: number })[] = [];
    const unread = await this.workThrough(
      pieces,
      (piece, index) => this.detectIn(piece, pieces[index + 1]),
      (found, piece) => detections.push(...found.map((each) => ({ ...each, page: piece.pages[0] }))),
    );
    return { questions: joinDetections(detections), unread };
  }

  async generate(pages: DocumentPage[], count: number): Promise<JobResult> {
    const pieces = sampleOf(piecesOf(pages), count);
    const written: QuestionContent[] = [];
    const unread = await this.workThrough(
      pieces,
      (piece, index) => this.generateFrom(piece, shareOf(count, index, pieces.length), written),
      (questions) => written.push(...questions),
    );
    return { questions: written.map((question) => ({ question })), unread };
  }

  /** Resolves to the pages of the pieces that failed or were not reached. */
  private async workThrough<Result>(
    pieces: Piece[],
    work: (piece: Piece, index: number) => Promise<Result>,
    take: (result: Result, piece: Piece) => void,
  ): Promise<number[]> {
    const { finished, onPiece, onFailure } = this.control;
    const unread: number[] = [];
    let failures = 0;
    for (const [index, piece] of pieces.entries()) {
      const key = keyOf(piece);
      if (finished.has(key)) {
        take(finished.get(key) as Result, piece);
        failures = 0;
      } else if (failures >= MOST_FAILURES_IN_A_ROW || (piece.picture && this.isBlind)) {
        unread.push(...piece.pages);
      } else {
        try {
          const result = await work(piece, index);
          await onPiece(key, result, (index + 1) / pieces.length);
          take(result, piece);
          failures = 0;
        } catch (error) {
          if (!(error instanceof ModelFailure)) throw error;
          onFailure(error);
          this.room = Infinity;
          unread.push(...piece.pages);
          if (error.kind === 'blind') this.isBlind = true;
          else failures += error.endsAllWork ? MOST_FAILURES_IN_A_ROW : 1;
        }
      }
    }
    return [...new Set(unread)];
  }

  /** Whether the piece can be sent in smaller parts, which it then will be. */
  private shrinkAfter(error: unknown, { text, picture }: Piece): boolean {
    if (!needsLess(error) || picture || text.length < 2 * SHORTEST_PART) return false;
    this.room = Math.ceil(text.length * 0.55);
    return true;
  }

  private partsOf(piece: Piece): Piece[] {
    return piece.picture ? [piece] : cutText(piece.text, this.room).map((text) => ({ ...piece, text }));
  }

  private async detectIn(piece: Piece, next: Piece | undefined): Promise<Detection[]> {
    const parts = this.partsOf(piece);
    if (parts.length > 1) {
      const detections: Detection[] = [];
      for (const [index, part] of parts.entries())
        detections.push(...(await this.detectIn(part, parts[index + 1] ?? next)));
      return detections;
    }
    try {
      return [await this.chat.askForObject(detectionShape, detectPrompt(piece, next), this.options)];
    } catch (error) {
      // The picture of the next page is only a help, and may be what the model cannot take.
      const dropsNext = needsLess(error) || (!piece.picture && failedAs(error, 'blind', 'rejected'));
      if (next?.picture && dropsNext) return this.detectIn(piece, undefined);
      if (this.shrinkAfter(error, piece)) return this.detectIn(piece, next);
      throw error;
    }
  }

  private async generateFrom(piece: Piece, count: number, earlier: QuestionContent[]) {
    const parts = sampleOf(this.partsOf(piece), count);
    const written: QuestionContent[] = [];
    for (const [index, part] of parts.entries()) {
      for (let left = shareOf(count, index, parts.length); left > 0; left -= QUESTIONS_PER_REPLY)
        written.push(
          ...(await this.write(part, Math.min(left, QUESTIONS_PER_REPLY), [...earlier, ...written])),
        );
    }
    return written;
  }

  private async write(piece: Piece, count: number, earlier: QuestionContent[]): Promise<QuestionContent[]> {
    try {
      const prompt = generatePrompt(piece, count, earlier);
      return (await this.chat.askForObject(generationShape, prompt, this.options)).questions.slice(0, count);
    } catch (error) {
      if (this.shrinkAfter(error, piece)) return this.generateFrom(piece, count, earlier);
      if (!needsLess(error) || count === 1) throw error;
      const first = await this.write(piece, Math.ceil(count / 2), earlier);
      return [...first, ...(await this.write(piece, Math.floor(count / 2), [...earlier, ...first]))];
    }
  }
}
