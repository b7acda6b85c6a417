// Why a model gave no result, in words for the learner and for the operator.

const FAILURES = {
  malformed: { message: "The AI's reply could not be used.", advice: '' },
  cutOff: { message: "The AI's reply was cut off.", advice: 'Raise the context size, or max_tokens.' },
  tooLong: { message: 'This is too long for the AI to read.', advice: 'Raise the context size.' },
  slow: { message: 'The AI took too long to reply.', advice: 'Raise MODEL_TIMEOUT_SECONDS.' },
  filtered: { message: "The AI's content filter stopped its reply.", advice: '' },
  blind: {
    message: "This server's AI cannot read handwriting, photos or scans.",
    advice: 'Use a model with vision.',
  },
  rejected: { message: 'The AI turned the request down.', advice: 'A field in MODEL_EXTRA_BODY may help.' },
  busy: { message: 'The AI is busy.', advice: '' },
  unavailable: { message: 'The AI is not available.', advice: '' },
  outOfQuota: {
    message: 'This server has used up its AI quota. Tell whoever runs it.',
    advice: "Top up the account at the model's provider.",
  },
  misconfigured: {
    message: "This server's AI is not set up correctly. Tell whoever runs it.",
    advice: 'Check MODEL_URL, MODEL_NAME and MODEL_KEY.',
  },
};
export type FailureKind = keyof typeof FAILURES;

/** Its message is for the learner. `detail` never holds a learner's text. */
export class ModelFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly detail = '',
  ) {
    super(FAILURES[kind].message);
  }

  /** The endpoint is at fault and not the request, so other requests would fail too. */
  get endsAllWork(): boolean {
    return ['busy', 'unavailable', 'outOfQuota', 'misconfigured'].includes(this.kind);
  }

  /** For the operator. */
  get report(): string {
    const { advice } = FAILURES[this.kind];
    return [this.kind, this.detail].filter(Boolean).join(': ') + (advice && `. ${advice}`);
  }
}

export const failedAs = (error: unknown, ...kinds: FailureKind[]): error is ModelFailure =>
  error instanceof ModelFailure && kinds.includes(error.kind);

/** Less text, or fewer questions at once, may well succeed. */
export const needsLess = (error: unknown): boolean => failedAs(error, 'tooLong', 'cutOff', 'slow');

/** After this many failures in a row, the rest of a batch is not tried. */
export const MOST_FAILURES_IN_A_ROW = 3;
