// Pages as a print dialog has them: "1-3, 8".

/** In order, each once. Undefined if the text is no such list, or names a page that there is not. */
export function parsePageRanges(typed: string, pageCount: number): number[] | undefined {
  const pages = new Set<number>();
  const ranges = typed.normalize('NFKC').replace(/\s*[-–—~]\s*/g, '-');
  for (const range of ranges.split(/[\s,;、]+/).filter(Boolean)) {
    const [, from, dash, to] = /^(\d+)(-?)(\d*)$/.exec(range) ?? [];
    const [first, last] = [Number(from), Number(dash ? to || pageCount : from)];
    if (!(first >= 1 && first <= last && last <= pageCount)) return undefined;
    for (let page = first; page <= last; page++) pages.add(page);
  }
  return pages.size > 0 ? [...pages].sort((left, right) => left - right) : undefined;
}

export function formatPageRanges(pages: readonly number[]): string {
  const ranges: [first: number, last: number][] = [];
  for (const page of pages) {
    const range = ranges.at(-1);
    if (range?.[1] === page - 1) range[1] = page;
    else ranges.push([page, page]);
  }
  return ranges.map(([first, last]) => (first === last ? first : `${first}–${last}`)).join(', ');
}
