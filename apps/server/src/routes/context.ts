// What every API route can rely on.
import { apiErrorSchema } from '@aqb/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Backend } from '../services/backend';

declare module 'fastify' {
  interface FastifyRequest {
    backend: Backend;
    /** The signed-in account. Set on the routes in `SIGNED_IN_ROUTES` only. */
    userId: string;
  }
}

export const bearerToken = ({ headers }: FastifyRequest): string =>
  headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? '';

export const ERROR_REPLIES = { '4xx': apiErrorSchema, '5xx': apiErrorSchema };
export const NO_CONTENT = { 204: z.undefined() };

/** Route options that limit how often one account may call it. */
export const atMost = (max: number, timeWindow: string) => ({
  rateLimit: { max, timeWindow, keyGenerator: (request: FastifyRequest) => request.userId },
});
