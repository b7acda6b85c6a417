// What AI work costs, in credits.
export const CREDIT_PRICES = {
  importPage: 10,
  generatedQuestion: 5,
  editedQuestion: 3,
  grade: 5,
  tutorReply: 2,
} as const;

/** The estimate when given the count asked for, and the final charge when given the count delivered. */
export const importPrice = (mode: 'detect' | 'generate', pages: number, questions: number): number =>
  pages * CREDIT_PRICES.importPage + (mode === 'generate' ? questions * CREDIT_PRICES.generatedQuestion : 0);

export const editPrice = (questions: number): number => questions * CREDIT_PRICES.editedQuestion;
