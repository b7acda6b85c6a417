// The device's side of paid AI work: every request is stored until what it bought is.
export { AiClient } from './client';
export { type EditPreview, editedBank, listEditPreviews, saveEditPreview } from './edit-previews';
export { countHeldForAi, heldDraftsAsMarkdown } from './held-drafts';
export { type AiImportDetails, type AiImportOrder, listChildImports, readAiImport } from './import-jobs';
export type { NewAiImport } from './imports';
export { latestRequest, type PaidKind, type PaidRequest } from './paid-requests';
export type * from './transport';
