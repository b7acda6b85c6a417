// Turns what a model wrote into drafts: with their figures, and through the soundness check that every import passes.
import { Readable } from 'node:stream';

import {
  describeProblem,
  type DraftContent,
  foldAnswer,
  type ImportProblem,
  LIMITS,
  markdownFieldsOf,
  type QuestionContent,
  questionProblems,
  shorten,
  tidyContent,
} from '@aqb/domain';
import { checkSoundness, type FoundQuestion } from '@aqb/formats';

import { ApiFailure } from '../../failure';
import { FIGURE_MARK, HIGHLIGHT, LOST_FIGURES, type ReadDocument } from '../../providers/documents/types';
import { isAnswered } from '../../providers/model/answer-key';
import type { ModelQuestion } from '../../providers/model/types';
import type { Backend } from '../backend';
import { storeUpload } from '../uploads';
import type { Job } from './import-jobs';
import { figureNamesOf, locateQuestions } from './locate-questions';

/** A generated question is paid for, so it must be valid and no repeat. */
function worthPayingFor(written: ModelQuestion[]): ModelQuestion[] {
  const valid = written.filter(({ question }) => questionProblems(tidyContent(question)).length === 0);
  const wording = ({ stem, options }: QuestionContent) =>
    foldAnswer([stem, ...options.map(({ text }) => text)].join('|'));
  return [...new Map(valid.map((each) => [wording(each.question), each])).values()];
}

/** Resolves to each figure's address in Markdown. One that does not fit in the account's storage has none. */
async function storeFigures(backend: Backend, userId: string, { figures }: ReadDocument, names: Set<string>) {
  const addresses = new Map<string, string>();
  const uploadIds: string[] = [];
  for (const [name, figure] of figures) {
    if (!names.has(name)) continue;
    if (typeof figure === 'string') {
      addresses.set(name, figure);
      continue;
    }
    const file = Object.assign(Readable.from([Buffer.from(figure)]), { truncated: false });
    try {
      const id = await storeUpload(backend, userId, { filename: name, file }, 'ai');
      uploadIds.push(id);
      addresses.set(name, `media:${id}`);
    } catch (error) {
      if (!(error instanceof ApiFailure)) throw error;
    }
  }
  return { addresses, uploadIds };
}

const lossOf = (name: string | undefined): ImportProblem | undefined =>
  name === undefined ? undefined : { code: name === LOST_FIGURES.equation ? 'lostEquation' : 'lostFigure' };

function flawOf(question: QuestionContent): ImportProblem | undefined {
  const [first] = questionProblems(question);
  return (
    first && {
      code:
        first.field !== 'stem' && first.field !== 'options' && !isAnswered(question) ? 'noAnswer' : 'invalid',
    }
  );
}

/** The style that gave a key away in the file must not give it away in practice. */
const unmarked = (option: string) => option.replace(/^\*\*([^*]+)\*\*$/, '$1');

function withAddresses(question: QuestionContent, addresses: Map<string, string>): QuestionContent {
  const point = (markdown: string) =>
    markdown
      .replace(HIGHLIGHT.either, '')
      .replace(FIGURE_MARK, (_, name: string) => (addresses.has(name) ? `![](${addresses.get(name)})` : ''));
  return {
    ...question,
    stem: point(question.stem),
    options: question.options.map(({ key, text }) => ({ key, text: point(unmarked(text)) })),
    referenceAnswer: point(question.referenceAnswer),
    explanation: point(question.explanation),
  };
}

export async function draftsOf(
  backend: Backend,
  { userId, mode }: Job,
  document: ReadDocument,
  written: ModelQuestion[],
): Promise<{ drafts: DraftContent[]; figures: string[] }> {
  const questions = mode === 'detect' ? written : worthPayingFor(written);
  const shown = new Set(
    questions.flatMap(({ question }) => markdownFieldsOf(question).flatMap(figureNamesOf)),
  );
  const { addresses, uploadIds } = await storeFigures(backend, userId, document, shown);
  const places =
    mode === 'detect'
      ? locateQuestions(
          document.pages,
          questions.map(({ question }) => question),
        )
      : [];

  const found = questions.map(({ question, reference, page, problem }, at): FoundQuestion => {
    const content = withAddresses(tidyContent(question), addresses);
    const copied = markdownFieldsOf(question).flatMap(figureNamesOf);
    const dropped = places[at]?.figures.filter((name) => !shown.has(name)) ?? [];
    const loss = lossOf([...copied, ...dropped].find((name) => !addresses.has(name)));
    const { tags = [], folder = [] } = question;
    return {
      line: at + 1,
      page: places[at]?.page ?? page,
      question: { ...content, tags, folder },
      reference: reference && shorten(reference, LIMITS.reference),
      problem: problem ?? loss ?? flawOf(content),
    };
  });

  const hasFigures = document.pages.some(({ text, picture }) => picture ?? figureNamesOf(text).length > 0);
  const checked = await checkSoundness(found, { hasFigures });
  const drafts = checked.map(({ question, reference, page, problem }) => ({
    payload: { ...question, reference },
    page,
    problem: problem && describeProblem(problem, question),
    cause: problem,
  }));
  return { drafts, figures: uploadIds };
}
