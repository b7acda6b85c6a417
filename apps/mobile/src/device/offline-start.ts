// A phone has the whole app installed, and gets new versions from its store.
export function keepAppOffline(_onNewVersion: (switchToIt: () => void) => void): void {}
