// Reads PDFs and draws pictures on a phone, in a WebView that is there only while it is needed.
import { engineInPage } from './bridge';
import { startPage } from './engine-view';

export const deviceEngine = engineInPage(startPage);

export { EngineView } from './engine-view';
