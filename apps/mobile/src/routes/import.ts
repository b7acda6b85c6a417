// The places of an import.
import type { DraftGroup } from '@aqb/storage';

export type ImportRoutes = {
  Import: { bankId?: number; folderId?: number } | undefined;
  ImportReview: { importId: number; draftId?: number; group?: DraftGroup };
};
