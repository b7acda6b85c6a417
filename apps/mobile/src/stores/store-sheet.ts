// Whether the Store, which sells credits, is open.
import { create } from 'zustand';

export const useStoreSheet = create<{ open: boolean; reason?: string }>(() => ({ open: false }));

/** `reason` says why it opened by itself, as when the balance is too low. */
export const openStore = (reason?: string): void => useStoreSheet.setState({ open: true, reason });
export const closeStore = (): void => useStoreSheet.setState({ open: false }, true);
