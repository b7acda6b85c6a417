// Reads an endpoint's refusal. Services agree on neither status nor code, so the wording counts too.
import { z } from 'zod';

import { type FailureKind, ModelFailure } from './failures';

const word = z.union([z.string(), z.number()]).transform(String).catch('');
const complaintSchema = z.object({ message: word, code: word, type: word });
/** OpenAI's envelope, Gemini's list of them, Ollama's bare string, and vLLM's lack of one. */
const errorBodySchema = z.union([
  z.object({ error: complaintSchema }).transform(({ error }) => error),
  z.tuple([z.object({ error: complaintSchema })]).transform(([{ error }]) => error),
  z.object({ error: z.string() }).transform(({ error }) => ({ message: error, code: '', type: '' })),
  complaintSchema,
]);

const OUT_OF_QUOTA =
  /insufficient.{0,10}(?:quota|balance|credit)|exceeded_current_quota|credit.balance|(?:spend|usage)_limit|arrearage|余额不足/i;
const TOO_LONG =
  /context.(?:size|length|window)|input length|(?:prompt|input|request).{0,20}too (?:long|large)|too many tokens|token limit/i;
const FILTERED = /content.(?:filter|policy|management|exists risk)|data_?inspection|moderation|flagged/i;
const NO_VISION = /image|vision|multimodal|mmproj/i;
const NO_SCHEMA = /response_format|schema|grammar/i;
/** llama.cpp answers 500 when its own model's output is not the JSON that was asked for. */
const BAD_OUTPUT = /failed to parse input|does not match the expected/i;

export interface Exchange {
  status: number;
  body: unknown;
  /** The endpoint said when to try again, so the limit is on the rate. */
  namedAWait: boolean;
  hadImages: boolean;
  /** What the log must not repeat: the learner's text and the key. */
  secrets: string;
}

function kindOf({ status, namedAWait, hadImages }: Exchange, words: string): FailureKind {
  // First, since its message goes on to quote the reply.
  if (BAD_OUTPUT.test(words)) return 'malformed';
  if (namedAWait && [402, 429].includes(status)) return 'busy';
  if (status === 402 || OUT_OF_QUOTA.test(words)) return 'outOfQuota';
  if (status === 429) return 'busy';
  if (status === 413 || TOO_LONG.test(words)) return 'tooLong';
  if (FILTERED.test(words)) return 'filtered';
  if (hadImages && NO_VISION.test(words)) return 'blind';
  if ([401, 403, 404, 405].includes(status)) return 'misconfigured';
  if ([408, 504, 524].includes(status)) return 'slow';
  return [400, 415, 422].includes(status) || NO_SCHEMA.test(words) ? 'rejected' : 'unavailable';
}

const ECHO_LENGTH = 12;
const LONGEST_MESSAGE = 300;

/** Some endpoints quote the request or the reply. The message is kept up to where such a quotation starts. */
function withoutEcho(message: string, secrets: string): string {
  const [opening = ''] = message.slice(0, LONGEST_MESSAGE).split(/\{|\\[nu]|\p{Cc}|(?<=at pos \d+):/u);
  let end = 0;
  const isEcho = (part: string) => part.length === ECHO_LENGTH && secrets.includes(part);
  while (end < opening.length && !isEcho(opening.slice(end, end + ECHO_LENGTH))) end++;
  return end < message.length ? `${opening.slice(0, end).trim()}…` : message;
}

export function failureOf(exchange: Exchange): ModelFailure {
  const { message = '', code = '', type = '' } = errorBodySchema.safeParse(exchange.body).data ?? {};
  // OpenRouter answers 200 once it has begun, and gives the real status as the code.
  const status = exchange.status === 200 ? Number(code) || 500 : exchange.status;
  const kind = kindOf({ ...exchange, status }, `${code} ${type} ${message}`);
  const labels = new Set([String(status), code, type].filter((label) => /^[\w.-]{1,60}$/.test(label)));
  return new ModelFailure(kind, ['HTTP', ...labels, withoutEcho(message, exchange.secrets)].join(' ').trim());
}
