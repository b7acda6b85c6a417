// Where the server is until the learner says otherwise, and where its sign-in page sends them back to.
import { PHONE_REDIRECT_URI } from '@aqb/domain';

/** Empty unless the build names one. */
export const DEFAULT_SERVER: string = process.env.EXPO_PUBLIC_SERVER ?? '';
export const SIGN_IN_RETURN: string = PHONE_REDIRECT_URI;

declare const process: { env: { EXPO_PUBLIC_SERVER?: string } };
