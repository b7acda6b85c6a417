// Turns whatever a route throws into the API's error body.
import { API_ERROR_STATUS, Refusal, type ApiErrorBody } from '@aqb/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiFailure } from '../failure';

export function errorBody(error: Error & Partial<FastifyError>): ApiErrorBody {
  const { message, validation, statusCode = 500 } = error;
  if (error instanceof ApiFailure) return { code: error.code, message, ...error.details };
  if (error instanceof Refusal) return { code: 'refused', message };
  if (validation?.[0]) {
    const { instancePath, message: complaint } = validation[0];
    return { code: 'bad_request', message: `${complaint} (${error.validationContext}${instancePath})` };
  }
  if (statusCode === 413) return { code: 'too_large', message: 'That is too much to send at once.' };
  if (statusCode === 429) return { code: 'rate_limited', message: 'Too many requests. Try again later.' };
  if (statusCode < 500) return { code: 'bad_request', message };
  return { code: 'server_error', message: 'Something went wrong on the server. Try again.' };
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const body = errorBody(error);
  if (body.code === 'server_error')
    request.log.error({ err: error }, `${request.method} ${request.routeOptions.url}`);
  if (body.code === 'signed_out') reply.header('www-authenticate', 'Bearer');
  return reply.code(API_ERROR_STATUS[body.code]).send(body);
}

/** For the log. A failed query's own message lists its parameters, which are learners' data, so its cause stands in. */
export function describeError(error: Error): { type: string; message: string; stack: string } {
  const {
    name,
    message,
    stack = '',
  } = 'params' in error && error.cause instanceof Error ? error.cause : error;
  return { type: name, message, stack };
}
