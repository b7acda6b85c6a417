// A browser gives its storage to one tab at a time, and may clear it unless asked not to.
import { Refusal } from '@aqb/domain';

const SUPPORTED_BROWSERS = 'Chrome or Edge 111, Firefox 115, Safari 16.4, or a later version';

let claim: Promise<void> | undefined;

const holdUntilTabCloses = () => new Promise<never>(() => undefined);

async function requireFileSystem(): Promise<void> {
  if (!isSecureContext) {
    throw new Refusal('Browsers keep data only for secure pages. Open this app over HTTPS, or at localhost.');
  }
  if (!navigator.storage?.getDirectory || !navigator.locks) {
    throw new Refusal(`This browser cannot store the app’s data. Use ${SUPPORTED_BROWSERS}.`);
  }
  // Safari and Firefox refuse this in a private window.
  await navigator.storage.getDirectory().catch(() => {
    throw new Refusal(
      'This window may not store data, as in private browsing or when site data is blocked. Open the app in an ordinary window.',
    );
  });
}

/** Resolves once this tab is the only one that has the data open. */
export async function claimStorage(onWaiting: () => void): Promise<void> {
  await requireFileSystem();
  claim ??= new Promise((resolve, reject) => {
    // The page that a reload replaces lets go within a moment, which is not worth a message.
    const notice = setTimeout(onWaiting, 500);
    navigator.locks
      .request('database', () => {
        clearTimeout(notice);
        resolve();
        return holdUntilTabCloses();
      })
      .catch(reject);
  });
  return claim;
}

/** Resolves to whether the browser has promised to keep the data when space runs low. */
export const askToKeepStorage = (): Promise<boolean> => navigator.storage.persist();

/** After one failure to open its files, expo-sqlite works again only in a new page. */
export function reopen(_open: () => void): void {
  location.reload();
}

/** A closing tab can give up its lock a moment before its files. */
export const isHandoverFailure = (error: unknown): boolean =>
  String(error).includes('NoModificationAllowedError');

let installPrompt: (Event & { prompt?: () => Promise<unknown> }) | undefined;
addEventListener('beforeinstallprompt', (event) => (installPrompt = event));

/** False where the browser has no prompt to show, so that the learner has to use its menu. */
export async function promptToInstall(): Promise<boolean> {
  const shown = installPrompt?.prompt?.();
  installPrompt = undefined;
  await shown;
  return shown !== undefined;
}
