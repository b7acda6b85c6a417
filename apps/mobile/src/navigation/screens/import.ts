// The screens of an import.
import { lazy } from 'react';

import type { ImportRoutes } from '../../routes/import';
import { ImportMaterial } from '../../screens/import/import-material';
import type { Destinations } from './destination';

const ImportReview = lazy(async () => ({
  default: (await import('../../screens/import/review/import-review')).ImportReview,
}));

export const IMPORT_SCREENS: Destinations<keyof ImportRoutes> = {
  Import: { component: ImportMaterial, path: 'import', parse: { bankId: Number, folderId: Number } },
  ImportReview: {
    component: ImportReview,
    path: 'import/:importId',
    parse: { importId: Number, draftId: Number },
  },
};
