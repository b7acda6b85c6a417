// The real provider, against a loopback server that answers well and badly.
import { contentOf, letteredOptions } from '@aqb/domain';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import {
  failsWith,
  neverAnswers,
  says,
  startModelServer,
  withoutVision,
} from '../../../testing/model-server';
import { cutText, equalParts } from '../documents/cut-text';
import { ChatModel, UNSEEN_NOTE } from './chat-model';
import { sampleOf, shareOf } from './pieces';

const endpoint = await startModelServer();
afterAll(() => endpoint.close());

const modelWith = (settings) =>
  new ChatModel({
    url: endpoint.settings.MODEL_URL,
    model: 'test-model',
    key: 'sk-secret-key-1234',
    timeoutSeconds: 60,
    ...settings,
  });
const model = modelWith();
const control = {
  signal: new AbortController().signal,
  finished: new Map(),
  onPiece: async () => {},
  onFailure: () => {},
};
const pagesOf = (...texts) => texts.map((text, index) => ({ number: index + 1, text }));
const choice = (stem, correctKeys = []) =>
  contentOf('choice', { stem, options: letteredOptions(['Yes', 'No']), correctKeys });
const work = { question: choice('Is it?', ['A']), answer: {}, questionPictures: [], answerPictures: [] };
const OVERFLOW = {
  type: 'exceed_context_size_error',
  message: 'request (5300 tokens) exceeds the available context size (4096 tokens)',
};
const MARK = { feedback: 'Good.', score: 79.6 };

describe('a reply', () => {
  it.each([
    ['plain', JSON.stringify(MARK)],
    ['fenced', `Here it is:\n\`\`\`json\n${JSON.stringify(MARK)}\n\`\`\``],
    ['after thinking', `<think>Maybe {"score": 1}?</think>${JSON.stringify(MARK)}`],
  ])('is read when %s', async (_, text) => {
    endpoint.answerWith(says(text));
    expect(await model.grade(work)).toEqual({ feedback: 'Good.', score: 79 });
    expect(endpoint.requests).toMatchObject([
      {
        url: '/v1/chat/completions',
        model: 'test-model',
        headers: { authorization: 'Bearer sk-secret-key-1234' },
        response_format: { type: 'json_schema' },
      },
    ]);
  });

  it('may have null, a number for a string, or no optional field', async () => {
    const question = { stem: '2 + 2?', options: [3, 4], correctKeys: 'B', blanks: null };
    endpoint.answerWith(says({ questions: [{ number: 7, question }] }));
    expect((await model.detect(pagesOf('7. 2 + 2?'), control)).questions).toEqual([
      {
        reference: '7',
        page: 1,
        question: contentOf('choice', {
          stem: '2 + 2?',
          options: letteredOptions(['3', '4']),
          correctKeys: ['B'],
        }),
      },
    ]);
  });

  it('to an edit leaves alone what it leaves out, and how blanks are matched', async () => {
    const blanks = [{ accepted: ['9.8'], match: 'number', tolerance: 0.1 }];
    const before = contentOf('blank', { stem: 'g is ___', blanks, explanation: 'On Earth.', anyOrder: true });
    endpoint.answerWith(says({ blanks: [{ accepted: [9.81] }] }));
    expect(await model.edit(before, 'More digits')).toEqual({
      ...before,
      blanks: [{ ...blanks[0], accepted: ['9.81'] }],
    });
  });

  const raw = (text) => (response) =>
    response.writeHead(200, { 'content-type': 'application/json', 'retry-after-ms': '1' }).end(text);
  it.each([
    ['not JSON', says('I would give it 80.'), 'malformed', 2],
    ['out of range', says({ ...MARK, score: 101 }), 'malformed', 2],
    ['without choices', raw('{}'), 'malformed', 2],
    ['cut off at the token limit', says('{"feedback": "Go', 'length'), 'cutOff', 1],
    ['cut off on the wire', raw('{"choices": [{"mess'), 'unavailable', 3],
    ['cut by a content filter', says(MARK, 'content_filter'), 'filtered', 1],
    [
      'refused by moderation',
      failsWith(400, { code: 'data_inspection_failed', message: 'Inappropriate' }),
      'filtered',
      1,
    ],
    ['a 400 in every format', failsWith(400), 'rejected', 3],
    ['a 401', failsWith(401), 'misconfigured', 1],
    ['a 429', failsWith(429), 'busy', 3],
    ['a 429 for an hour', failsWith(429, {}, { 'retry-after': '3600' }), 'busy', 1],
    ['an exhausted quota', failsWith(429, { code: 'insufficient_quota' }), 'outOfQuota', 1],
    ['an empty balance', failsWith(402), 'outOfQuota', 1],
    ['an error inside a 200', failsWith(200, { code: 402, message: 'No funds' }), 'outOfQuota', 1],
    ['an overflow', failsWith(400, OVERFLOW), 'tooLong', 1],
    [
      'unparsable for llama.cpp',
      failsWith(500, { message: 'Failed to parse input at pos 9: the context window' }),
      'malformed',
      2,
    ],
    ['a 500', failsWith(500), 'unavailable', 3],
  ])('fails when %s', async (_, responder, kind, tries) => {
    endpoint.answerWith(responder);
    await expect(model.grade(work)).rejects.toMatchObject({ kind });
    expect(endpoint.requests).toHaveLength(tries);
  });

  it.each([
    ['never starts', neverAnswers],
    ['never ends', (response) => response.writeHead(200, { 'content-type': 'application/json' }).write('{')],
  ])('times out when it %s', async (_, responder) => {
    endpoint.answerWith(responder);
    await expect(modelWith({ timeoutSeconds: 0.3 }).grade(work)).rejects.toMatchObject({ kind: 'slow' });
    expect(endpoint.requests.length).toBeLessThan(2);
  });

  it('is asked for again no sooner than Retry-After says', async () => {
    const arrivals = [];
    const noting = (responder) => (response) => (arrivals.push(Date.now()), responder(response));
    endpoint.answerWith(noting(failsWith(429, {}, { 'retry-after': '1' })), noting(says(MARK)));
    expect((await model.grade(work)).score).toBe(79);
    expect(arrivals[1] - arrivals[0]).toBeGreaterThan(950);
  });

  it('is no longer waited for once it is cancelled, even during a pause', async () => {
    const cancel = new AbortController();
    endpoint.answerWith(failsWith(429, {}, { 'retry-after': '300' }));
    const edited = model.edit(work.question, 'Shorter', cancel.signal);
    await expect.poll(() => endpoint.requests.length).toBe(1);
    cancel.abort();
    await expect(edited).rejects.toMatchObject({ name: 'AbortError' });
  });

  it.each([
    ['Invalid prompt: My grandmother had asthma', 'Invalid prompt…'],
    ["1 error: [{'input': 'A. Yes'}]", '1 error: […'],
    ['Wrong key sk-secret-key-1234', 'Wrong key…'],
    ['enable_thinking must be set to false', 'enable_thinking must be set to false'],
  ])(
    "that is refused gives the operator its cause, and not the learner's text: %s",
    async (message, kept) => {
      endpoint.answerWith(failsWith(400, { code: 'invalid_parameter', message }));
      await expect(
        model.grade({ ...work, answer: { typedAnswer: 'My grandmother had asthma' } }),
      ).rejects.toMatchObject({
        detail: expect.stringMatching(/^HTTP 400 invalid_parameter /),
        report: expect.stringContaining(`${kept}. `),
      });
    },
  );
});

describe('a request', () => {
  const formatsSent = () => endpoint.requests.map(({ response_format }) => response_format?.type);

  it("has the plainest schema, and the operator's own fields", async () => {
    const qwen = modelWith({ extraBody: { enable_thinking: false } });
    endpoint.answerWith(says({ ...MARK, questions: [] }));
    await qwen.grade(work);
    await qwen.detect(pagesOf('Text'), control);
    const schemas = endpoint.requests.map(({ response_format }) => response_format.json_schema.schema);
    expect(JSON.stringify(schemas)).not.toMatch(/\$schema|\$ref|minimum|maximum|minLength|anyOf|default/);
    expect(schemas[0]).toEqual({
      type: 'object',
      properties: { feedback: { type: 'string' }, score: { type: 'number' } },
      required: ['feedback', 'score'],
      additionalProperties: false,
    });
    expect(schemas[1].properties.questions.items.properties.question.required).toHaveLength(7);
    expect(endpoint.requests).toMatchObject(Array(2).fill({ enable_thinking: false }));
  });

  it('steps down to json_object, and stays there', async () => {
    const deepSeek = modelWith();
    endpoint.answerWith(
      failsWith(400, { message: 'This response_format type is unavailable now' }),
      says(MARK),
    );
    await deepSeek.grade(work);
    await deepSeek.grade(work);
    expect(formatsSent()).toEqual(['json_schema', 'json_object', 'json_object']);
  });
});

describe('a model without vision', () => {
  const picture = Uint8Array.of(1);

  it("tutors and grades without the question's figure, and says so", async () => {
    const withFigure = { ...work, questionPictures: [picture] };
    endpoint.answerWith(withoutVision(says('Look again.')));
    expect(await model.tutor(withFigure, [{ role: 'user', text: 'Why?' }])).toBe(
      `${UNSEEN_NOTE}\n\nLook again.`,
    );
    expect(endpoint.requests).toHaveLength(2);
    endpoint.answerWith(withoutVision(says(MARK)));
    expect((await model.grade(withFigure)).feedback).toBe(`${UNSEEN_NOTE}\n\nGood.`);
  });

  it.each([
    ['refuses it', model, withoutVision(says(MARK))],
    ['admits that it did not see it', model, says({ ...MARK, sawImages: false })],
    ['is known to drop it', modelWith({ takesImages: false }), says(MARK)],
  ])('grades no handwriting when it %s', async (_, blind, responder) => {
    endpoint.answerWith(responder);
    await expect(blind.grade({ ...work, answerPictures: [picture] })).rejects.toMatchObject({
      kind: 'blind',
    });
  });

  it('reads the text around scanned pages', async () => {
    endpoint.answerWith(
      withoutVision((response, said) => says({ questions: [choice(said.slice(7, 12))] })(response)),
    );
    const pages = pagesOf('First', '', '', 'Final').map((page) => (page.text ? page : { ...page, picture }));
    const { questions, unread } = await model.detect(pages, control);
    expect([questions.map(({ question }) => question.stem), unread]).toEqual([
      ['First', 'Final'],
      [2, 3],
    ]);
  });
});

describe('a long document', () => {
  const lines = Array.from({ length: 120 }, (_, n) => `Q${n + 1} ${'word '.repeat(20)}`);
  const material = pagesOf(lines.join('\n'), 'KEY');

  /** Copies questions out of the look-ahead too, as a careless model does, and runs out of room after 40. */
  function copyist(response, said) {
    const numbers = [...said.matchAll(/^Q(\d+)/gm)].map(([, number]) => number);
    const questions = numbers.map((number) => ({ number, question: choice(`Q${number}`) }));
    const answerKey = said.includes('KEY')
      ? [
          { number: '1.', answers: ['b'] },
          { number: '2', answers: ['E'] },
        ]
      : [];
    says({ questions, answerKey }, numbers.length > 40 ? 'length' : 'stop')(response);
  }

  it('is read in pieces, each question once, with the key at its end applied', async () => {
    endpoint.answerWith(copyist);
    const found = (await model.detect(material, control)).questions.map(({ question }) => question);
    expect(found.map(({ stem }) => stem)).toEqual(lines.map((line) => line.split(' ')[0]));
    expect(found.slice(0, 3).map(({ correctKeys }) => correctKeys)).toEqual([['B'], [], []]);
  });

  it.each([
    ['overflows the context', failsWith(400, OVERFLOW)],
    ['times out', neverAnswers],
  ])('is sent in smaller parts from when one %s', async (_, tooMuch) => {
    const chinese = Array.from({ length: 90 }, (_, n) => `Q${n + 1} ${'水的化学式是什么'.repeat(12)}`);
    const isTooMuch = (said) => said.length > 4_500;
    endpoint.answerWith((response, said) => (isTooMuch(said) ? tooMuch : copyist)(response, said));
    const { questions, unread } = await modelWith({ timeoutSeconds: 2 }).detect(
      pagesOf(chinese.join('\n')),
      control,
    );
    expect([questions.length, unread]).toEqual([90, []]);
    expect(endpoint.requests.filter(({ messages }) => isTooMuch(messages[1].content))).toHaveLength(1);
  });

  it('yields its questions a few at a time when they do not fit in one reply', async () => {
    endpoint.answerWith((response, said) => {
      const count = Number(/\d+$/.exec(said)[0]);
      says(
        { questions: Array(count).fill(choice('Generated', ['A'])) },
        count > 2 ? 'length' : 'stop',
      )(response);
    });
    expect((await model.generate(pagesOf('Short'), 7, control)).questions).toHaveLength(7);
  });

  it('gets no guess from a key when its sections restart their numbers', async () => {
    const questions = ['First', 'Second'].map((stem) => ({ number: '1', question: choice(stem) }));
    endpoint.answerWith(says({ questions, answerKey: [{ number: '1', answers: ['A'] }] }));
    const { questions: found } = await model.detect(pagesOf('short'), control);
    expect(found.map(({ question }) => question.correctKeys)).toEqual([[], []]);
  });

  it('yields as many questions as were asked for, from all its parts', async () => {
    endpoint.answerWith(says({ questions: Array(20).fill(choice('Generated', ['A'])) }));
    expect((await model.generate(material, 50, control)).questions).toHaveLength(50);
    for (const part of ['Q1 ', 'Q60 ', 'Q120 ']) expect(JSON.stringify(endpoint.requests)).toContain(part);
  });

  it('loses nothing when it is cut, and no question when the count is shared out', () => {
    const texts = fc.string({ unit: fc.constantFrom('a', '\n', '𝑥'), maxLength: 200 });
    fc.assert(
      fc.property(texts, fc.integer({ min: 2, max: 50 }), (text, size) => {
        const parts = cutText(text, size);
        expect(parts.join('')).toBe(text);
        expect(parts.every((part) => part.length <= size && part.isWellFormed())).toBe(true);
        expect(equalParts(text, size)).toHaveLength(size);
        expect(equalParts(text, size).join('')).toBe(text);
        expect(equalParts(text, size).every((part) => part.isWellFormed())).toBe(true);
        const pieces = parts.map((part, page) => ({ text: part, pages: [page] }));
        expect(sampleOf(pieces, size).flatMap(({ pages }) => pages)).toEqual([...parts.keys()]);
        expect(parts.reduce((sum, _, index) => sum + shareOf(size, index, parts.length), 0)).toBe(size);
      }),
      { seed: 7 },
    );
  });
});

it('gives the tutor alternating turns, and the letters that the learner sees', async () => {
  endpoint.answerWith(says('Look again.'));
  const options = [
    { key: 'C', text: 'Yes' },
    { key: 'A', text: 'No' },
  ];
  const question = contentOf('choice', { stem: 'Is it?', options, correctKeys: ['C'] });
  const thread = ['user', 'tutor', 'user', 'user'].map((role, n) => ({ role, text: `turn ${n}` }));
  expect(await model.tutor({ ...work, question, answer: { selectedKeys: ['A'] } }, thread)).toBe(
    'Look again.',
  );
  expect(endpoint.requests[0].messages.slice(1)).toEqual([
    {
      role: 'user',
      content: expect.stringMatching(/A\. Yes\nB\. No\s+RIGHT OPTIONS: A\s+LEARNER'S ANSWER: B.*turn 0$/s),
    },
    { role: 'assistant', content: 'turn 1' },
    { role: 'user', content: 'turn 2\n\nturn 3' },
  ]);
});

it('drops the oldest turns of a thread that overflows the context', async () => {
  endpoint.answerWith((response, _, { messages }) =>
    (messages.length > 4 ? failsWith(400, OVERFLOW) : says('Yes.'))(response),
  );
  const thread = Array.from({ length: 9 }, (_, n) => ({ role: n % 2 ? 'tutor' : 'user', text: `turn ${n}` }));
  expect(await model.tutor(work, thread)).toBe('Yes.');
  expect(endpoint.requests.at(-1).messages.at(-1).content).toContain('turn 8');
});
