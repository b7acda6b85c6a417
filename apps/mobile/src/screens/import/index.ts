// The import screens, which a browser loads together on first use.
export { ImportMaterial } from './import-material';
export { ImportReview } from './review/import-review';
