// From picked files to questions: `openMaterial`, `readMaterial`, `savePictures`, then the material's `close`.
export { type Material, type MaterialFile, openMaterial } from './material';
export { isPictureName } from './picture-files';
export { type FoundPicture, savePictures } from './pictures';
export {
  answeredFile,
  type Corrections,
  type FileCorrections,
  keyFileOf,
  type MaterialReading,
  readMaterial,
  type TableCorrection,
  tablesOf,
} from './read-material';
