// Asks a model for text or for an object, in the strictest way that its endpoint takes.
import { z } from 'zod';

import { type CallOptions, ChatEndpoint, type EndpointSettings, type Message } from './chat-endpoint';
import { failedAs, ModelFailure } from './failures';
import { readJson, withoutThinking } from './reply-text';

const REPLY_FORMATS = ['json_schema', 'json_object', 'none'] as const;
export type ReplyFormat = (typeof REPLY_FORMATS)[number];

function formatField(type: ReplyFormat, shape: z.ZodType) {
  if (type === 'none') return {};
  if (type === 'json_object') return { response_format: { type } };
  const { $schema, ...schema } = z.toJSONSchema(shape);
  return { response_format: { type, json_schema: { name: 'reply', strict: true, schema } } };
}

async function withSecondTry<Result>(attempt: () => Promise<Result>): Promise<Result> {
  try {
    return await attempt();
  } catch (error) {
    if (!failedAs(error, 'malformed')) throw error;
    return attempt();
  }
}

export class ChatClient {
  /** The first that the endpoint has not refused. */
  format: ReplyFormat = 'json_schema';
  private readonly endpoint: ChatEndpoint;

  constructor(settings: EndpointSettings) {
    this.endpoint = new ChatEndpoint(settings);
  }

  askForText(messages: Message[], options: CallOptions): Promise<string> {
    return withSecondTry(async () => withoutThinking(await this.endpoint.complete({ messages }, options)));
  }

  /** `complete` may fill in the reply before it is checked. */
  askForObject<Shape extends z.ZodType>(
    shape: Shape,
    messages: Message[],
    options: CallOptions,
    complete = (reply: unknown) => reply,
  ): Promise<z.output<Shape>> {
    return withSecondTry(async () => {
      const reply = readJson(await this.askInBestFormat(shape, messages, options));
      const { data, error } = shape.safeParse(complete(reply));
      if (!error) return data;
      const [{ code, path } = { code: '', path: [] }] = error.issues;
      throw new ModelFailure('malformed', `${code} at ${path.join('.') || 'the top'} of the reply`);
    });
  }

  /** A plainer format is kept only once it has been taken, since the refusal may have had another cause. */
  private async askInBestFormat(shape: z.ZodType, messages: Message[], options: CallOptions) {
    let refusal: unknown;
    for (const format of REPLY_FORMATS.slice(REPLY_FORMATS.indexOf(this.format))) {
      try {
        const reply = await this.endpoint.complete({ messages, ...formatField(format, shape) }, options);
        if (refusal) this.format = format;
        return reply;
      } catch (error) {
        if (!failedAs(error, 'rejected')) throw error;
        refusal = error;
      }
    }
    throw refusal;
  }
}
