import { expect, it } from 'vitest';

import { foldForSearch } from './folding';

it('folds for search as the text that database format 1 stores', () => {
  expect(foldForSearch(' Ödem\u00a0 Ｘ\u200b ‘ς’ “5\u201310” \u22125 \u00b5m \ufb01 \u2f08 10² ')).toBe(
    `odem x 'σ' "5\u201310" \u22125 \u00b5m \ufb01 \u2f08 10²`,
  );
});
