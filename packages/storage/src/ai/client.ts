// Sends paid requests, and sees each through to its reply or its refund: past a lost connection, a cancel or a restart.
import {
  AI_LIMITS,
  ApiError,
  editPromptSchema,
  LIMITS,
  mediaFileName,
  mediaIdsIn,
  parseOrRefuse,
  type QuestionSelection,
  Refusal,
  type RequestState,
  tutorQuestionSchema,
} from '@aqb/domain';

import type { Database } from '../database/database';
import { readQuestions } from '../library/questions';
import { selectedIds } from '../library/selection';
import { mediaPath } from '../media/files';
import { readAttempt } from '../practice/attempts';
import { listTutorMessages } from '../practice/tutor';
import { AiImports } from './imports';
import {
  addPaidRequest,
  failPaidRequest,
  listOpenRequests,
  markCancelled,
  noteReachable,
  type PaidKind,
  type PaidRequest,
  type Purchase,
} from './paid-requests';
import { keepReply } from './replies';
import type { AiTransport, Started } from './transport';

type Reply = NonNullable<RequestState['reply']>;

interface Call {
  accountId: string;
  subjectId: number;
  purchase: Purchase;
  /** Its images go ahead of it. */
  shown?: object;
  send(requestId: string): Promise<Reply>;
}

const NOT_THROUGH = 'The request did not go through, and cost nothing.';

export class AiClient {
  readonly imports: AiImports;
  /** Requests whose own call is still out, so that nothing need be asked about them. */
  private readonly sending = new Set<string>();

  constructor(
    private readonly database: Database,
    private readonly transport: AiTransport,
  ) {
    this.imports = new AiImports(database, transport);
  }

  async grade(accountId: string, attemptId: number): Promise<Started> {
    const shown = await this.workOf(attemptId);
    return this.start({
      accountId,
      subjectId: attemptId,
      purchase: { kind: 'grade', details: shown },
      shown,
      send: (requestId) => this.transport.grade({ requestId, ...shown }),
    });
  }

  async tutor(accountId: string, attemptId: number, typed: string): Promise<Started> {
    const message = parseOrRefuse(tutorQuestionSchema, typed);
    const shown = await this.workOf(attemptId);
    const thread = await this.database.read((db) => listTutorMessages(db, attemptId));
    const history = thread.slice(-AI_LIMITS.tutorHistory).map(({ role, text }) => ({ role, text }));
    return this.start({
      accountId,
      subjectId: attemptId,
      purchase: { kind: 'tutor', details: { message } },
      shown,
      send: (requestId) => this.transport.tutor({ requestId, ...shown, history, message }),
    });
  }

  async edit(
    accountId: string,
    bankId: number,
    selection: QuestionSelection,
    typed: string,
  ): Promise<Started> {
    const prompt = parseOrRefuse(editPromptSchema, typed);
    const chosen = await this.database.read(async (db) => {
      const ids = await selectedIds(db, selection);
      if (ids.length > LIMITS.editedQuestions)
        throw new Refusal(`Choose at most ${LIMITS.editedQuestions} questions.`);
      return (await readQuestions(db, ids)).flatMap(({ id, versionId, content }) =>
        content ? { id, versionId, before: content } : [],
      );
    });
    const questions = chosen.map(({ id, before }) => ({ questionId: String(id), content: before }));
    return this.start({
      accountId,
      subjectId: bankId,
      purchase: { kind: 'edit', details: { prompt, chosen } },
      send: (requestId) => this.transport.edit({ requestId, prompt, questions }),
    });
  }

  /** Takes effect here at once, also offline. `follow` tells the server. */
  async cancel(kind: PaidKind, subjectId: number): Promise<void> {
    await this.database.write((tx) => markCancelled(tx, kind, subjectId));
  }

  /** Asks the server about each request that is still open. Call it again for as long as it resolves to true. */
  async follow(accountId: string): Promise<boolean> {
    const open = await this.database.read((db) => listOpenRequests(db, accountId));
    const unattended = open.filter(({ id, status }) => status === 'cancelled' || !this.sending.has(id));
    const outcomes = await Promise.allSettled(unattended.map((request) => this.askAbout(request)));
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
    return open.length > 0;
  }

  private askAbout(request: PaidRequest): Promise<void> {
    return this.notingReach(request, () =>
      request.kind === 'import' ? this.imports.follow(request) : this.collect(request),
    );
  }

  private async notingReach({ id, status }: Pick<PaidRequest, 'id' | 'status'>, ask: () => Promise<void>) {
    try {
      await ask();
      if (status === 'lost') await this.database.write((tx) => noteReachable(tx, id, true));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (status === 'waiting') await this.database.write((tx) => noteReachable(tx, id, false));
    }
  }

  private async collect({ id, status }: PaidRequest): Promise<void> {
    const state = status === 'cancelled' ? undefined : await this.transport.readRequest(id);
    if (state?.reply) await this.keep(id, state.reply, true);
    else if (state?.status !== 'working') await this.giveUp(id, NOT_THROUGH);
  }

  private async workOf(attemptId: number) {
    const attempt = await this.database.read((db) => readAttempt(db, attemptId));
    if (!attempt?.content || !attempt.answer) throw new Refusal('This attempt cannot be read.');
    return { question: attempt.content, answer: attempt.answer };
  }

  private async start(call: Call): Promise<Started> {
    const { accountId, subjectId, purchase } = call;
    const id = this.database.host.newUuid();
    this.sending.add(id);
    const isNew = await this.database.write((tx) =>
      addPaidRequest(tx, { id, accountId, subjectId, ...purchase }),
    );
    const sent = isNew
      ? this.notingReach({ id, status: 'waiting' }, () => this.send(id, call))
      : Promise.resolve();
    return { finished: sent.finally(() => this.sending.delete(id)) };
  }

  private async send(id: string, { shown = {}, send }: Call): Promise<void> {
    const { files } = this.database.host;
    try {
      for (const image of mediaIdsIn(JSON.stringify(shown))) {
        const path = mediaPath(image);
        if (await files.exists(path))
          await this.transport.uploadFile(mediaFileName(image), await files.read(path));
      }
      await this.keep(id, await send(id), false);
    } catch (error) {
      // Without the server's own refusal, the request may have been paid for.
      const refusal = error instanceof ApiError ? error.details : undefined;
      if (!refusal || refusal.code === 'server_error') throw error;
      // The Store explains a low balance, in words that a purchase would outdate here.
      await this.giveUp(id, refusal.code === 'low_balance' ? null : refusal.message);
    }
  }

  private async keep(id: string, reply: Reply, wasLost: boolean): Promise<void> {
    const request = await this.database.write((tx) => keepReply(tx, id, reply));
    this.transport.onBalanceChanged();
    if (request && (wasLost || request.status === 'cancelled')) this.transport.onLateReply(request.kind);
  }

  /** A late or repeated copy of the request could still be charged, so the server is told to take no more of it. */
  private async giveUp(id: string, error: string | null): Promise<void> {
    const { reply } = await this.transport.cancelRequest(id);
    if (reply) return this.keep(id, reply, true);
    await this.database.write((tx) => failPaidRequest(tx, id, error));
    this.transport.onBalanceChanged();
  }
}
