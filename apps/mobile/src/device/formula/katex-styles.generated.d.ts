// Written by generate/formula-styles.js whenever Metro starts.
export const KATEX_STYLES: string;
