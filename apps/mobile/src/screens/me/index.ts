// The screens of Me, which load together when the first is opened.
export { MeTab } from './me-tab';
export { BackupsScreen } from './storage/backups-screen';
export { TrashScreen } from './storage/trash-screen';
