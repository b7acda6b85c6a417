import { expect, it } from 'vitest';

import { foldForSearch } from './folding';
import { parseSearch } from './search';

it('folds for search as the text that database format 2 stores', () => {
  expect(
    foldForSearch(' Ödem\u00a0 Ｘ\u200b ‘ς’ “5\u201310” \u22125 \u00b5m \ufb01 \u2f08 H₂O 𝑥² ½ 한글 '),
  ).toBe(`odem x 'σ' "5-10" -5 \u03bcm fi 人 h2o x2 1/2 한글`);
});

it('leaves a word out only for a typed hyphen', () => {
  expect(parseSearch('\u22125 -Bone “vena  cava”')).toEqual({
    wanted: ['-5', 'vena cava'],
    unwanted: ['bone'],
  });
});
