// LaTeX that Anki would send to a TeX program: `[latex]…[/latex]`, `[$]…[/$]` and `[$$]…[/$$]`.
const PASSAGE = /\[latex\]((?:(?!\[\/?latex\])[^]){1,20000})\[\/latex\]/gi;
const MATHEMATICS =
  /(\$\$[^$]{1,5000}\$\$|\$[^$]{1,5000}\$|\\\([^]{1,5000}?\\\)|\\\[[^]{1,5000}?\\\]|\\begin\{(?:equation|displaymath|align|gather|eqnarray)\*?\}[^]{1,5000}?\\end\{(?:equation|displaymath|align|gather|eqnarray)\*?\})/;

function formula(source: string): string {
  const [, name, tex = ''] = /^\\begin\{([a-z]+)\*?\}([^]*)\\end\{[^{}]*\}$/.exec(source) ?? [];
  if (!name) return /^\$[^$]/.test(source) ? `\\(${source.slice(1, -1)}\\)` : source;
  const inner = name === 'gather' ? 'gathered' : /align|array/.test(name) ? 'aligned' : '';
  return inner ? `\\[\\begin{${inner}}${tex}\\end{${inner}}\\]` : `\\[${tex}\\]`;
}

/** The commonest commands of running text as HTML. Others stay as typed. */
const prose = (tex: string) =>
  tex
    .replace(/\\(?:textbf|underline)\{([^{}]*)\}/g, '<b>$1</b>')
    .replace(/\\(?:emph|textit)\{([^{}]*)\}/g, '<i>$1</i>')
    .replace(
      /\\(begin|end)\{(itemize|enumerate)\}/g,
      (_, edge: string, list: string) => `<${edge === 'end' ? '/' : ''}${list === 'itemize' ? 'ul' : 'ol'}>`,
    )
    .replace(/\\item\b/g, '<li>')
    .replace(/\\\\|\\(?:newline|par)\b/g, '<br>')
    .replace(/\\(?:noindent|centering|(?:begin|end)\{center\})/g, '');

export const withLatexAsHtml = (html: string): string =>
  html.replace(PASSAGE, (_, tex: string) =>
    tex
      .split(MATHEMATICS)
      .map((part, at) => (at % 2 ? formula(part) : prose(part)))
      .join(''),
  );
