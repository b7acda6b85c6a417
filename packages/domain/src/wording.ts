// Small pieces of English that screens and the labels of changes share.

/** `counted(1200, 'question')` is "1,200 questions". */
export const counted = (count: number, noun: string, plural = `${noun}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? noun : plural}`;
