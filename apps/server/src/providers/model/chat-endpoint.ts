// One request to an OpenAI-compatible endpoint. The library retries it; this decides which failures deserve that.
import { once } from 'node:events';

import OpenAI from 'openai';

import { failureOf } from './endpoint-errors';
import { type FailureKind, ModelFailure } from './failures';

export type Message = OpenAI.ChatCompletionMessageParam;
export type CompletionFields = Pick<OpenAI.ChatCompletionCreateParams, 'messages' | 'response_format'>;

export interface EndpointSettings {
  url: string;
  model: string;
  key: string | undefined;
  timeoutSeconds: number;
  extraBody?: object;
  /** False for an endpoint that would drop images without a word. */
  takesImages?: boolean;
}

export interface CallOptions {
  signal?: AbortSignal;
  /** For work that nobody sits and waits for. */
  patient?: boolean;
}

// The library's pauses double up to 8 seconds, so 15 of them outlast a limit that is counted by the minute.
const PATIENCE = { brief: { retries: 2, seconds: 30 }, long: { retries: 15, seconds: 600 } };

const BAD_ENDINGS: Record<string, FailureKind | undefined> = {
  length: 'cutOff',
  content_filter: 'filtered',
  sensitive: 'filtered',
  insufficient_system_resource: 'busy',
  error: 'unavailable',
  network_error: 'unavailable',
};

const partsOf = ({ content }: { content?: unknown }): OpenAI.ChatCompletionContentPart[] =>
  Array.isArray(content) ? content : [{ type: 'text', text: typeof content === 'string' ? content : '' }];

const textOf = (message: { content?: unknown }): string =>
  partsOf(message)
    .map((part) => (part.type === 'text' ? part.text : ''))
    .join('');

function millisecondsAskedFor(headers: Headers): number | undefined {
  const wait = headers.get('retry-after');
  if (wait === null) return undefined;
  return Number.isNaN(Number(wait)) ? Date.parse(wait) - Date.now() : Number(wait) * 1000;
}

function parsed(text: string): (Partial<OpenAI.ChatCompletion> & { error?: unknown }) | undefined {
  try {
    return JSON.parse(text) ?? undefined;
  } catch {
    return undefined;
  }
}

/** The reply's text if it is whole, and otherwise what went wrong. */
function replyIn(completion: Partial<OpenAI.ChatCompletion> | undefined): string | ModelFailure {
  if (!completion) return new ModelFailure('unavailable', 'HTTP 200, but not JSON. MODEL_URL may lack /v1');
  const { message, finish_reason: ending = '' } = completion.choices?.[0] ?? {};
  const kind = message?.refusal ? 'filtered' : BAD_ENDINGS[ending];
  if (kind) return new ModelFailure(kind, `finish_reason ${ending}`);
  return (message && textOf(message).trim()) || new ModelFailure('malformed', 'the reply is empty');
}

export class ChatEndpoint {
  private readonly client: OpenAI;

  constructor(private readonly settings: EndpointSettings) {
    // Each is given so that the library takes no address, key or account from the environment.
    this.client = new OpenAI({
      baseURL: settings.url,
      apiKey: settings.key ?? 'none',
      organization: null,
      project: null,
      logLevel: 'off',
    });
  }

  async complete(request: CompletionFields, { signal, patient }: CallOptions): Promise<string> {
    const { model, key, timeoutSeconds, extraBody, takesImages = true } = this.settings;
    const hadImages = request.messages.flatMap(partsOf).some(({ type }) => type === 'image_url');
    if (hadImages && !takesImages) throw new ModelFailure('blind', 'MODEL_IMAGES is false');
    const secrets = [key, ...request.messages.filter(({ role }) => role !== 'system').map(textOf)].join('\n');
    const patience = PATIENCE[patient ? 'long' : 'brief'];
    const giveUpAt = Date.now() + patience.seconds * 1000;
    let outcome = new ModelFailure('unavailable') as string | ModelFailure;

    /** The library's own timeout ends when the headers arrive, and is retried. This one covers the body, and is not. */
    async function exchange(...[url, init]: Parameters<typeof fetch>): Promise<Headers> {
      const deadline = AbortSignal.timeout(Math.ceil(timeoutSeconds * 1000));
      try {
        const stop = AbortSignal.any(signal ? [signal, deadline] : [deadline]);
        const response = await fetch(url, { ...init, signal: stop });
        const { status, ok, headers } = response;
        const body = parsed(await response.text());
        const namedAWait = headers.has('retry-after');
        outcome =
          ok && !body?.error ? replyIn(body) : failureOf({ status, body, namedAWait, hadImages, secrets });
        return new Headers(headers);
      } catch (error) {
        const { cause } = error as { cause?: NodeJS.ErrnoException };
        outcome = deadline.aborted
          ? new ModelFailure('slow', `no reply within ${timeoutSeconds} s`)
          : new ModelFailure('unavailable', `no connection (${cause?.code ?? cause?.message ?? 'failed'})`);
        return new Headers();
      }
    }

    /** The library goes by `x-should-retry`, and then waits as `retry-after` says, however long that is. */
    const judgedFetch: typeof fetch = async (...call) => {
      const headers = await exchange(...call);
      const isPassing = typeof outcome !== 'string' && ['busy', 'unavailable'].includes(outcome.kind);
      const inTime = Date.now() + (millisecondsAskedFor(headers) || 0) < giveUpAt;
      headers.set('x-should-retry', String(isPassing && inTime && !signal?.aborted));
      return new Response(null, { status: typeof outcome === 'string' ? 204 : 503, headers });
    };

    signal?.throwIfAborted();
    const answered = this.client
      .withOptions({ fetch: judgedFetch, maxRetries: patience.retries })
      .chat.completions.create({ ...request, ...extraBody, model, stream: false })
      .asResponse()
      .catch(() => {});
    // The library's pause cannot be interrupted.
    const ended = new AbortController();
    await Promise.race(signal ? [answered, once(signal, 'abort', { signal: ended.signal })] : [answered]);
    ended.abort();
    signal?.throwIfAborted();
    if (typeof outcome !== 'string') throw outcome;
    return outcome;
  }
}
