// Asks an OpenAI-compatible endpoint, and accepts only a whole, valid reply.
import { setTimeout } from 'node:timers/promises';

import OpenAI from 'openai';
import { z } from 'zod';

import { ModelFailure } from './types';

export type Message = OpenAI.ChatCompletionMessageParam;

export interface Endpoint {
  url: string;
  model: string;
  key: string | undefined;
  timeoutSeconds: number;
}

const RETRY_PAUSE_MS = 1_000;

/** Models forget to double LaTeX's backslashes, and JSON then reads `\frac` as a form feed and "rac". */
function restoreBackslashes(_key: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  const spelledOut = (control: string) => JSON.stringify(control).slice(1, -1);
  return value
    .replace(/[\b\f]/g, spelledOut)
    .replace(/\$[^$]+\$/g, (formula) =>
      formula.replace(/[\t\r](?=[a-z])|\n(?=(?:eq?|u|abla|ot|otin)(?![a-z]))/g, spelledOut),
    );
}

function parseObject<Schema extends z.ZodType>(reply: string, schema: Schema): z.output<Schema> {
  // Not every server enforces the schema, and a model may wrap the object in a code fence or a sentence.
  const object = reply.slice(reply.indexOf('{'), reply.lastIndexOf('}') + 1);
  try {
    return schema.parse(JSON.parse(object, restoreBackslashes));
  } catch {
    throw new ModelFailure('malformed');
  }
}

function failureOf(error: unknown, deadline: AbortSignal): ModelFailure {
  if (deadline.aborted || error instanceof OpenAI.APIConnectionTimeoutError) return new ModelFailure('slow');
  const status = error instanceof OpenAI.APIError ? error.status : undefined;
  if (status === 429) return new ModelFailure('busy', error);
  return new ModelFailure([400, 413, 422].includes(status) ? 'rejected' : 'unavailable', error);
}

async function withSecondTry<Result>(attempt: () => Promise<Result>): Promise<Result> {
  try {
    return await attempt();
  } catch (error) {
    const kind = error instanceof ModelFailure && error.kind;
    if (kind === 'busy' || kind === 'unavailable') await setTimeout(RETRY_PAUSE_MS);
    else if (kind !== 'malformed') throw error;
    return attempt();
  }
}

export class ChatClient {
  private readonly client: OpenAI;

  constructor(private readonly endpoint: Endpoint) {
    // Each is given so that the library takes no address, key or account from the environment.
    this.client = new OpenAI({
      baseURL: endpoint.url,
      apiKey: endpoint.key ?? 'none',
      organization: null,
      project: null,
      maxRetries: 0,
      logLevel: 'off',
    });
  }

  askForText(messages: Message[]): Promise<string> {
    return withSecondTry(() => this.complete({ messages }));
  }

  askForObject<Schema extends z.ZodType>(schema: Schema, messages: Message[], signal?: AbortSignal) {
    const json_schema = { name: 'reply', strict: true, schema: z.toJSONSchema(schema) };
    const request = { messages, response_format: { type: 'json_schema', json_schema } } as const;
    return withSecondTry(async () => parseObject(await this.complete(request, signal), schema));
  }

  private async complete(
    request: Omit<OpenAI.ChatCompletionCreateParamsNonStreaming, 'model'>,
    stop?: AbortSignal,
  ): Promise<string> {
    stop?.throwIfAborted();
    // The library's own timeout ends when the headers arrive. This one covers the body too.
    const deadline = AbortSignal.timeout(Math.ceil(this.endpoint.timeoutSeconds * 1000));
    const signal = stop ? AbortSignal.any([stop, deadline]) : deadline;
    const completion: Partial<OpenAI.ChatCompletion> | undefined = await this.client.chat.completions
      .create({ ...request, model: this.endpoint.model }, { signal })
      .catch((error: unknown) => {
        throw failureOf(error, deadline);
      });
    const choice = completion?.choices?.[0];
    if (choice?.finish_reason === 'length') throw new ModelFailure('cutOff');
    // A reasoning model may think aloud first.
    const reply = choice?.message?.content?.split('</think>').at(-1)?.trim();
    if (!reply) throw new ModelFailure('malformed');
    return reply;
  }
}
