// The one HTTP client. Every failure leaves it as an ApiError, worded for the learner.
import { ApiError, apiErrorSchema } from '@aqb/domain';
import type { AxiosRequestConfig } from 'axios';

/** A token only ever goes to the server that it came with. */
export interface Session {
  server: string;
  token: string;
}

let current: { session: Session; onEnded: () => void } | undefined;

export function setSession(session: Session | null, onEnded: () => void): void {
  current = session ? { session, onEnded } : undefined;
}

export const SLOW_CALL = { timeout: 10 * 60_000 };
const UNREACHABLE = 'The server cannot be reached. Check your connection.';

/** A call that needs no account. */
export async function callServer<Reply>(server: string, config: AxiosRequestConfig): Promise<Reply> {
  // Loaded on first use, as a signed-out app never needs it.
  const { default: axios } = await import('axios').catch(() => Promise.reject(new ApiError(UNREACHABLE)));
  try {
    return (await axios.request<Reply>({ timeout: 30_000, ...config, baseURL: server })).data;
  } catch (error) {
    if (!axios.isAxiosError(error)) throw error;
    if (!error.response) throw new ApiError(UNREACHABLE);
    const details = apiErrorSchema.safeParse(error.response.data).data;
    throw new ApiError(
      details?.message ?? `The server answered with error ${error.response.status}. Try again later.`,
      details,
    );
  }
}

export async function callAsLearner<Reply>(config: AxiosRequestConfig): Promise<Reply> {
  const caller = current;
  if (!caller) throw new ApiError('Sign in to continue.');
  const { server, token } = caller.session;
  try {
    return await callServer<Reply>(server, {
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${token}` },
    });
  } catch (error) {
    if (error instanceof ApiError && error.details?.code === 'signed_out' && current === caller)
      caller.onEnded();
    throw error;
  }
}
