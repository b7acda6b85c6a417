// The server that served the page is the default one.
import { API_PATHS } from '@aqb/domain';

export const DEFAULT_SERVER: string = location.origin;
export const SIGN_IN_RETURN: string = location.origin + API_PATHS.signInCallback;
