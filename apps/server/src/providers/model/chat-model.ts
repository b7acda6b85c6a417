// The provider for a real model behind any OpenAI-compatible endpoint.
import type { QuestionContent, TutorTurn } from '@aqb/domain';

import type { DocumentPage } from '../documents/types';
import { ChatClient, type ReplyFormat } from './chat-client';
import type { EndpointSettings } from './chat-endpoint';
import { ChatJob } from './chat-job';
import { failedAs, ModelFailure } from './failures';
import { editPrompt, gradePrompt, type ShownWork, tutorPrompt } from './prompts';
import { markOfImagesShape, markShape, overlaidOn, questionShape } from './reply-shapes';
import type { AnsweredQuestion, JobControl, JobResult, Mark, StudyModel } from './types';

export const UNSEEN_NOTE = "*This server's AI cannot see images, so it went by the text alone.*";

const withoutImages = (work: AnsweredQuestion): ShownWork => ({
  ...work,
  questionPictures: [],
  answerPictures: [],
  unseen: true,
});

/** Not every endpoint says that it was the image that it turned down. */
const mayBeBlind = (error: unknown) => failedAs(error, 'blind', 'rejected');

/** The model is not shown how blanks are matched, so each blank keeps its setting. */
function withMatching(before: QuestionContent, after: QuestionContent): QuestionContent {
  const inPlace = before.blanks.length === after.blanks.length;
  const blanks = after.blanks.map(({ accepted }, at) => ({
    ...(before.blanks.find((blank) => blank.accepted[0] === accepted[0]) ?? (inPlace && before.blanks[at])),
    accepted,
  }));
  return { ...after, blanks, ...(before.anyOrder && { anyOrder: true }) };
}

export class ChatModel implements StudyModel {
  readonly sample = false;
  readonly refusesPayment = false;
  private readonly chat: ChatClient;

  constructor(settings: EndpointSettings) {
    this.chat = new ChatClient(settings);
  }

  get replyFormat(): ReplyFormat {
    return this.chat.format;
  }

  detect(pages: DocumentPage[], control: JobControl): Promise<JobResult> {
    return new ChatJob(this.chat, control).detect(pages);
  }

  generate(pages: DocumentPage[], count: number, control: JobControl): Promise<JobResult> {
    return new ChatJob(this.chat, control).generate(pages, count);
  }

  async edit(question: QuestionContent, request: string, signal?: AbortSignal): Promise<QuestionContent> {
    const shown = questionShape.parse(question);
    const options = { signal, patient: true };
    const edited = await this.chat.askForObject(
      questionShape,
      editPrompt(shown, request),
      options,
      overlaidOn(shown),
    );
    return withMatching(question, edited);
  }

  /** A question's figure can be done without. Handwriting and photos of the answer cannot. */
  async grade(work: ShownWork, signal?: AbortSignal): Promise<Mark> {
    const isInImages = work.answerPictures.length > 0;
    try {
      const mark = await this.chat.askForObject(
        isInImages ? markOfImagesShape : markShape,
        gradePrompt(work),
        { signal },
      );
      if ('sawImages' in mark && !mark.sawImages) throw new ModelFailure('blind', 'the model saw no images');
      const feedback = work.unseen ? `${UNSEEN_NOTE}\n\n${mark.feedback}` : mark.feedback;
      return { score: Math.floor(mark.score), feedback };
    } catch (error) {
      if (isInImages || work.questionPictures.length === 0 || !mayBeBlind(error)) throw error;
      return this.grade(withoutImages(work), signal);
    }
  }

  async tutor(work: ShownWork, thread: TutorTurn[], signal?: AbortSignal): Promise<string> {
    try {
      const text = await this.chat.askForText(tutorPrompt(work, thread), { signal });
      return work.unseen ? `${UNSEEN_NOTE}\n\n${text}` : text;
    } catch (error) {
      const hasImages = work.questionPictures.length + work.answerPictures.length > 0;
      if (hasImages && mayBeBlind(error)) return this.tutor(withoutImages(work), thread, signal);
      if (thread.length === 1 || !failedAs(error, 'tooLong', 'cutOff')) throw error;
      return this.tutor(work, thread.slice(Math.ceil(thread.length / 2)), signal);
    }
  }
}
