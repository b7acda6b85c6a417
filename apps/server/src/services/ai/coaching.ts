// AI grade and the tutor, which both look at a question and the learner's answer to it.
import {
  AI_LIMITS,
  CREDIT_PRICES,
  markdownFieldsOf,
  mediaFileName,
  mediaIdsIn,
  Refusal,
  type GradeReply,
  type GradeRequest,
  type MediaId,
  type TutorReply,
  type TutorRequest,
} from '@aqb/domain';

import { drawPictures } from '../../providers/documents';
import type { AnsweredQuestion, Mark } from '../../providers/model/types';
import type { Backend } from '../backend';
import { findUpload } from '../uploads';
import { runPaidCall } from './paid-call';

async function withPictures(
  backend: Backend,
  userId: string,
  { question, answer }: GradeRequest,
): Promise<AnsweredQuestion> {
  const { imageIds = [], inkStrokes: strokes = [] } = answer;
  async function pathsOf(ids: MediaId[]): Promise<string[]> {
    const paths = await Promise.all(ids.map((id) => findUpload(backend, userId, mediaFileName(id))));
    return paths.filter((path) => path !== undefined);
  }
  const figures = await pathsOf(
    mediaIdsIn(markdownFieldsOf(question).join('\n')).slice(0, AI_LIMITS.answerImages),
  );
  const photos = await pathsOf(imageIds);
  if (photos.length < imageIds.length)
    throw new Refusal('A photo of your answer has not reached the server.');
  const paths = [...figures, ...photos];
  const pictures = paths.length + strokes.length > 0 ? await drawPictures({ paths, strokes }) : [];
  return {
    question,
    answer,
    questionPictures: pictures.slice(0, figures.length),
    answerPictures: pictures.slice(figures.length),
  };
}

export const gradeAnswer = (backend: Backend, userId: string, request: GradeRequest): Promise<GradeReply> =>
  runPaidCall<Mark>(backend, {
    userId,
    request,
    reason: 'grade',
    price: CREDIT_PRICES.grade,
    async work({ signal }) {
      return { result: await backend.model.grade(await withPictures(backend, userId, request), signal) };
    },
  });

export const askTutor = (backend: Backend, userId: string, request: TutorRequest): Promise<TutorReply> =>
  runPaidCall<{ text: string }>(backend, {
    userId,
    request,
    reason: 'tutor',
    price: CREDIT_PRICES.tutorReply,
    async work({ signal }) {
      const work = await withPictures(backend, userId, request);
      const thread = [...request.history, { role: 'user' as const, text: request.message }];
      const text = await backend.model.tutor(work, thread, signal);
      return { result: { text } };
    },
  });
