// A browser gives its storage to one tab at a time, and may clear it unless asked not to.
import { Refusal } from '@aqb/domain';

let claim: Promise<void> | undefined;

const holdUntilTabCloses = () => new Promise<never>(() => undefined);

/** Resolves once this tab is the only one that has the data open. */
export async function claimStorage(onWaiting: () => void): Promise<void> {
  if (!isSecureContext) {
    throw new Refusal('Browsers keep data only for secure pages. Open this app over HTTPS, or at localhost.');
  }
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
