// The server's addresses.
export const API_PATHS = {
  /** The sign-in page: OAuth's authorization endpoint. */
  signInPage: '/auth/authorize',
  /** The page on the app's own origin where the web's sign-in popup ends. */
  signInCallback: '/auth/callback',
  session: '/auth/session',
  account: '/account',
  password: '/account/password',
  ledger: '/credits/ledger',
  media: '/media',
  missingMedia: '/media/missing',
  aiImport: '/ai/import',
  aiEdit: '/ai/edit',
  aiGrade: '/ai/grade',
  aiTutor: '/ai/tutor',
  aiRequests: '/ai/requests',
  products: '/store/products',
  purchases: '/store/purchases',
  restorePurchases: '/store/restore',
  subscription: '/store/subscription',
  feedback: '/feedback',
  syncPull: '/sync/pull',
  syncPush: '/sync/push',
  syncMedia: '/sync/media',
  health: '/health',
} as const;

/** First path segments that belong to the server. The web app's own addresses use none of them. */
export const SERVER_PATH_PREFIXES = [
  'account',
  'ai',
  'auth',
  'credits',
  'docs',
  'feedback',
  'health',
  'media',
  'operator',
  'store',
  'sync',
] as const;

export const OAUTH_CLIENT_ID = 'ai-question-bank';
export const PHONE_REDIRECT_URI = 'aiquestionbank://auth';
