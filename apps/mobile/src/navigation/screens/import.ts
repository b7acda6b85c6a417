// The screens of an import.
import { lazy } from 'react';

import type { ImportRoutes } from '../../routes/import';
import type { Destinations } from './destination';

const loadScreens = () => import('../../screens/import');
const ImportMaterial = lazy(async () => ({ default: (await loadScreens()).ImportMaterial }));
const ImportReview = lazy(async () => ({ default: (await loadScreens()).ImportReview }));

export const IMPORT_SCREENS: Destinations<keyof ImportRoutes> = {
  Import: { component: ImportMaterial, path: 'import', parse: { bankId: Number, folderId: Number } },
  ImportReview: {
    component: ImportReview,
    path: 'import/:importId',
    parse: { importId: Number, draftId: Number },
  },
};
