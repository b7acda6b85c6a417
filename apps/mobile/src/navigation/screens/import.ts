// The screens of an import.
import type { ImportRoutes } from '../../routes/import';
import { ImportMaterial } from '../../screens/import/import-material';
import { ImportReview } from '../../screens/import/review/import-review';
import type { Destinations } from './destination';

export const IMPORT_SCREENS: Destinations<keyof ImportRoutes> = {
  Import: { component: ImportMaterial, path: 'import', parse: { bankId: Number, folderId: Number } },
  ImportReview: {
    component: ImportReview,
    path: 'import/:importId',
    parse: { importId: Number, draftId: Number },
  },
};
