// The screens of an import.
import type { ImportRoutes } from '../../routes/import';
import { type Destinations, lazyScreen } from './destination';

const loadScreens = () => import('../../screens/import');
const ImportMaterial = lazyScreen(async () => (await loadScreens()).ImportMaterial);
const ImportReview = lazyScreen(async () => (await loadScreens()).ImportReview);

export const IMPORT_SCREENS: Destinations<keyof ImportRoutes> = {
  Import: { component: ImportMaterial, path: 'import', parse: { bankId: Number, folderId: Number } },
  ImportReview: {
    component: ImportReview,
    path: 'import/:importId',
    parse: { importId: Number, draftId: Number },
  },
};
