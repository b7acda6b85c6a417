// Shows typeset HTML in a browser, as part of the page.
import { memo, type MouseEvent } from 'react';

import { FORMULA_STYLES, type FormulaTap, type FormulaViewProps } from './page';

document.head.append(Object.assign(document.createElement('style'), { textContent: FORMULA_STYLES }));

export const embeddableUri = (uri: string, _mimeType: string): Promise<string> => Promise.resolve(uri);

export function FormulaView({ blocks, look, onTap }: FormulaViewProps) {
  function tap(event: MouseEvent) {
    const target = (event.target as Element).closest<HTMLElement>('[data-link], [data-image]');
    if (!target) return;
    event.preventDefault();
    onTap?.({ ...target.dataset } as FormulaTap);
  }
  // Keyed by content, so that typing in a long note replaces one block and not the page.
  const repeats = new Map<string, number>();
  const keyOf = (html: string) => `${repeats.set(html, (repeats.get(html) ?? 0) + 1).get(html)}${html}`;
  return (
    <div className="typeset" style={look} onClick={tap}>
      {blocks.map((html) => (
        <Block key={keyOf(html)} html={html} />
      ))}
    </div>
  );
}

const Block = memo(function Block({ html }: { html: string }) {
  return <div className="block" dangerouslySetInnerHTML={{ __html: html }} />;
});
