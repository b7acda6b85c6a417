// Shows typeset HTML in a browser, as part of the page.
import type { MouseEvent } from 'react';

import { FORMULA_STYLES, type FormulaTap, type FormulaViewProps } from './page';

document.head.append(Object.assign(document.createElement('style'), { textContent: FORMULA_STYLES }));

export const embeddableUri = (uri: string, _mimeType: string): Promise<string> => Promise.resolve(uri);

export function FormulaView({ html, look, onTap }: FormulaViewProps) {
  function tap(event: MouseEvent) {
    const target = (event.target as Element).closest<HTMLElement>('[data-link], [data-image]');
    if (!target) return;
    event.preventDefault();
    onTap?.({ ...target.dataset } as FormulaTap);
  }
  return <div className="typeset" style={look} onClick={tap} dangerouslySetInnerHTML={{ __html: html }} />;
}
