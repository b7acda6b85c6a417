// A loopback server that speaks the chat completions protocol, and answers as a test tells it to.
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import type OpenAI from 'openai';

type Request = OpenAI.ChatCompletionCreateParams & { headers: IncomingHttpHeaders; url?: string };
/** `said` is the last message's text. */
type Responder = (response: ServerResponse, said: string, request: Request) => void;

const JSON_TYPE = { 'content-type': 'application/json' };

/** An object is sent as JSON text, as a model would write it. */
export const says =
  (content: unknown, finish_reason = 'stop'): Responder =>
  (response) => {
    const message = {
      role: 'assistant',
      content: typeof content === 'string' ? content : JSON.stringify(content),
    };
    response
      .writeHead(200, JSON_TYPE)
      .end(JSON.stringify({ choices: [{ index: 0, message, finish_reason }] }));
  };

/** Asks the client library for the shortest pause, unless given other headers. */
export const failsWith =
  (
    status: number,
    error: unknown = { message: 'For the operator only' },
    headers: object = { 'retry-after-ms': '1' },
  ): Responder =>
  (response) =>
    response.writeHead(status, { ...JSON_TYPE, ...headers }).end(JSON.stringify({ error }));

export const hasImages = ({ messages }: Request): boolean =>
  messages.some(({ content }) => Array.isArray(content));

/** As llama.cpp does without a vision model. */
export const withoutVision =
  (responder: Responder): Responder =>
  (response, said, request) =>
    (hasImages(request)
      ? failsWith(500, {
          code: 500,
          type: 'server_error',
          message: 'image input is not supported - hint: provide the mmproj',
        })
      : responder)(response, said, request);

export const neverAnswers: Responder = () => {};

export async function startModelServer() {
  const requests: Request[] = [];
  let script: Responder[] = [];
  const server = createServer(async (request, response) => {
    const body = (await json(request)) as Request;
    requests.push({ ...body, headers: request.headers, url: request.url });
    const content = body.messages.at(-1)?.content;
    (script.length > 1 ? script.shift() : script[0])?.(
      response,
      typeof content === 'string' ? content : '',
      body,
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    settings: {
      MODEL_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
      MODEL_NAME: 'test-model',
    },
    requests,
    /** Forgets earlier requests. Each responder answers one, and the last answers all the rest. */
    answerWith(...responders: Responder[]) {
      script = responders;
      requests.length = 0;
    },
    close() {
      server.close().closeAllConnections();
    },
  };
}
