// A phone runs one copy of the app and never clears its documents, so there is nothing to claim or ask for.
export async function claimStorage(_onWaiting: () => void): Promise<void> {}

export const askToKeepStorage = async (): Promise<boolean> => true;

/** Starts over after a failure to open the database. */
export function reopen(open: () => void): void {
  open();
}

export const isHandoverFailure = (_error: unknown): boolean => false;

export const promptToInstall = async (): Promise<boolean> => false;
