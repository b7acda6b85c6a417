// Which colours in a document mean something. Text pasted from the web is nearly black on nearly white.

const channelsOf = (color: string): number[] | undefined =>
  /^[\da-f]{6}$/i.test(color) ? [0, 2, 4].map((at) => parseInt(color.slice(at, at + 2), 16)) : undefined;

/** `rrggbb`, or nothing for the ordinary black. */
export const textColorOf = (color = ''): string | undefined =>
  channelsOf(color)?.some((channel) => channel > 0x50) ? color.toLowerCase() : undefined;

/** A name or `rrggbb`, or nothing for the ordinary white. */
export function highlightOf(color = ''): string | undefined {
  const isPaper =
    channelsOf(color)?.every((channel) => channel > 0xf2) ??
    /^(?:auto|none|white|transparent|)$/i.test(color);
  return isPaper ? undefined : color.toLowerCase();
}

const NAMED_COLORS = new Map(
  Object.entries({ red: 'ff0000', green: '008000', blue: '0000ff', yellow: 'ffff00', orange: 'ffa500' }),
);

/** A colour of CSS as `rrggbb`. One that is not known stays as it is. */
export function hexOf(color: string): string {
  const channels = /^rgb\((\d+), *(\d+), *(\d+)/.exec(color)?.slice(1);
  if (channels) return channels.map((channel) => Number(channel).toString(16).padStart(2, '0')).join('');
  return NAMED_COLORS.get(color) ?? color.replace(/^#(.)(.)(.)$/, '$1$1$2$2$3$3').replace('#', '');
}

const TERMINAL_COLOR = /\x1b\[[\d;]{0,40}[mK]/g;

/** Questions that were written for a terminal, or copied from one, hold its codes for colours. */
export const withoutTerminalColors = (text: string): string =>
  text.includes('\x1b') ? text.replace(TERMINAL_COLOR, '') : text;
