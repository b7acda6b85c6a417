// The places of an import.
export type ImportRoutes = {
  Import: { bankId?: number; folderId?: number } | undefined;
  ImportReview: { importId: number; draftId?: number };
};
