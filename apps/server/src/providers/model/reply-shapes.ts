// The shapes of the model's replies. Each is sent as a plain schema, and read with room for a model's habits.
import { optionLetter, questionTypeSchema } from '@aqb/domain';
import { z } from 'zod';

type Fields = Record<string, unknown>;

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const asText = (value: unknown) => (['number', 'boolean'].includes(typeof value) ? String(value) : value);
const asList = (value: unknown): unknown[] =>
  Array.isArray(value) ? value : (value ?? '') === '' ? [] : [value];

const text = z.preprocess((value) => asText(value ?? ''), z.string());
const givenText = z.preprocess(asText, z.string());
const listOf = <Item extends z.ZodType>(item: Item) => z.preprocess(asList, z.array(item));

/** Also a list of bare texts, or an object of them by letter. */
const options = z.preprocess(
  (value) =>
    isFields(value)
      ? Object.entries(value).map(([key, text]) => ({ key, text }))
      : asList(value).map((option, at) => ({
          key: optionLetter(at),
          ...(isFields(option) ? option : { text: option }),
        })),
  z.array(z.object({ key: text, text })),
);

const blank = z.preprocess(
  (value) => (isFields(value) ? value : { accepted: value }),
  z.object({ accepted: listOf(text) }),
);

function withType(question: unknown): unknown {
  if (!isFields(question) || questionTypeSchema.safeParse(question.type).success) return question;
  const has = (field: string) => asList(question[field]).length > 0;
  return { ...question, type: has('options') ? 'choice' : has('blanks') ? 'blank' : 'open' };
}

export const questionShape = z.preprocess(
  withType,
  z.object({
    type: questionTypeSchema,
    stem: givenText,
    options,
    correctKeys: listOf(text),
    blanks: listOf(blank),
    referenceAnswer: text,
    explanation: text,
  }),
);

/** An edit that leaves a field out has left it alone. */
export const overlaidOn = (question: object) => (reply: unknown) => {
  const fields = isFields(reply) && isFields(reply.question) ? reply.question : reply;
  return isFields(fields) && Object.keys(fields).some((name) => name in question)
    ? { ...question, ...fields }
    : undefined;
};

/** An object with none of the fields is not an empty result but a wrong one. */
function withQuestions(reply: unknown): unknown {
  if (Array.isArray(reply)) return { questions: reply };
  return isFields(reply) && ('questions' in reply || 'answerKey' in reply) ? reply : undefined;
}

const numberedQuestion = z.preprocess(
  (item) => (isFields(item) && !isFields(item.question) ? { number: item.number, question: item } : item),
  z.object({ number: text, question: questionShape }),
);

export const detectionShape = z.preprocess(
  withQuestions,
  z.object({
    questions: listOf(numberedQuestion),
    answerKey: listOf(z.object({ number: text, answers: listOf(text) })),
  }),
);
export type Detection = z.infer<typeof detectionShape>;

export const generationShape = z.preprocess(withQuestions, z.object({ questions: listOf(questionShape) }));

/** Feedback comes first, so that the score follows from it. Bounds are refinements, which stay out of the schema. */
export const markShape = z.object({
  feedback: givenText.refine((feedback) => feedback.trim() !== ''),
  score: z
    .preprocess((value) => (typeof value === 'string' ? parseFloat(value) : value), z.number())
    .refine((score) => score >= 0 && score <= 100),
});

/** Some gateways drop images without a word, and only the model can tell. */
export const markOfImagesShape = z.object({
  sawImages: z.preprocess((value) => value !== false && value !== 'false', z.boolean()),
  ...markShape.shape,
});
