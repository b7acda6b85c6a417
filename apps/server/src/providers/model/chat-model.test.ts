// The real provider, against a loopback server that answers well and badly.
import { contentOf, letteredOptions } from '@aqb/domain';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import { failsWith, neverAnswers, says, startModelServer } from '../../../testing/model-server';
import { ChatModel } from './chat-model';
import { cutText, shareOf } from './pieces';

const endpoint = await startModelServer();
afterAll(() => endpoint.close());

const modelWith = (timeoutSeconds) =>
  new ChatModel({ url: endpoint.settings.MODEL_URL, model: 'test-model', key: 'secret', timeoutSeconds });
const model = modelWith(60);
const control = { signal: new AbortController().signal, onProgress: async () => {} };
const choice = (stem, correctKeys = []) =>
  contentOf('choice', { stem, options: letteredOptions(['Yes', 'No']), correctKeys });
const work = { question: choice('Is it?', ['A']), answer: {}, questionPictures: [], answerPictures: [] };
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
        headers: { authorization: 'Bearer secret' },
        response_format: { type: 'json_schema' },
      },
    ]);
  });

  it("gets back LaTeX's backslashes", async () => {
    endpoint.answerWith(
      says(String.raw`{"score": 1, "feedback": "$\frac{a}{b} \times \beta \neq \\pi$\nnext"}`),
    );
    expect((await model.grade(work)).feedback).toBe('$\\frac{a}{b} \\times \\beta \\neq \\pi$\nnext');
  });

  const raw = (text) => (response) =>
    response.writeHead(200, { 'content-type': 'application/json' }).end(text);
  it.each([
    ['not JSON', says('I would give it 80.'), 'malformed', 2],
    ['out of range', says({ ...MARK, score: 101 }), 'malformed', 2],
    ['without choices', raw('{}'), 'malformed', 2],
    ['cut off at the token limit', says('{"feedback": "Go', 'length'), 'cutOff', 1],
    ['cut off on the wire', raw('{"choices": [{"mess'), 'unavailable', 2],
    ['a 400', failsWith(400), 'rejected', 1],
    ['a 429', failsWith(429), 'busy', 2],
    ['a 500', failsWith(500), 'unavailable', 2],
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
    await expect(modelWith(0.3).grade(work)).rejects.toMatchObject({ kind: 'slow' });
  });

  it('is taken from a second try', async () => {
    endpoint.answerWith(failsWith(429), says(MARK));
    expect((await model.grade(work)).score).toBe(79);
  });
});

describe('a long document', () => {
  const lines = Array.from({ length: 120 }, (_, n) => `Q${n + 1} ${'word '.repeat(20)}`);
  const material = { path: '', pages: [{ text: lines.join('\n') }, { text: 'KEY' }] };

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
    const found = (await model.detect(material, control)).map(({ question }) => question);
    expect(found.map(({ stem }) => stem)).toEqual(lines.map((line) => line.split(' ')[0]));
    expect(found.slice(0, 3).map(({ correctKeys }) => correctKeys)).toEqual([['B'], [], []]);
  });

  it('gets no guess from a key when its sections restart their numbers', async () => {
    const questions = ['First', 'Second'].map((stem) => ({ number: '1', question: choice(stem) }));
    endpoint.answerWith(says({ questions, answerKey: [{ number: '1', answers: ['A'] }] }));
    const found = await model.detect({ path: '', pages: [{ text: 'short' }] }, control);
    expect(found.map(({ question }) => question.correctKeys)).toEqual([[], []]);
  });

  it('yields as many questions as were asked for, from all its parts', async () => {
    endpoint.answerWith(says({ questions: Array(20).fill(choice('Generated', ['A'])) }));
    expect(await model.generate(material, 50, control)).toHaveLength(50);
    for (const part of ['Q1 ', 'Q60 ', 'Q120 ']) expect(JSON.stringify(endpoint.requests)).toContain(part);
  });

  it('loses nothing when it is cut, and no question when the count is shared out', () => {
    const texts = fc.string({ unit: fc.constantFrom('a', '\n', '𝑥'), maxLength: 200 });
    fc.assert(
      fc.property(texts, fc.integer({ min: 2, max: 50 }), (text, size) => {
        const parts = cutText(text, size);
        expect(parts.join('')).toBe(text);
        expect(parts.every((part) => part.length <= size && part.isWellFormed())).toBe(true);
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
