// Text copied from a web page may have each bullet or tick on a line of its own, above what it marks.
import type { Each } from '../pace';
import { sampleOf, shareOf } from '../tally';
import type { Line } from './line';
import { joined, styled } from './styled';

const LONE_BULLET = /^[•●○◯◦▪☐□]$/;
const LONE_MARK = /^[•●○◯◦▪☐□☑☒✓✔✅✗✘]$/;

export async function withLoneBulletsJoined(lines: Line[], each: Each): Promise<Line[]> {
  if (shareOf(sampleOf(lines), ({ text }) => LONE_BULLET.test(text)) < 0.05) return lines;
  const kept: Line[] = [];
  await each(lines, (line) => {
    const above = kept.at(-1);
    if (above && LONE_MARK.test(above.text) && !line.form)
      Object.assign(above, joined([above, styled(' '), line]));
    else kept.push(line);
  });
  return kept;
}
