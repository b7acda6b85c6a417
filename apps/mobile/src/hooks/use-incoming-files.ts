// Files that are dropped on the app or opened with it, on their way to the Import screen.
import { useEffect, useEffectEvent } from 'react';

import { type OnIncomingFiles, watchIncomingFiles } from '../device/incoming-files';
import type { LocalFile } from '../device/local-files';
import { useAppNavigation } from './use-app-navigation';
import { useInView } from './use-in-view';

let waiting: Promise<LocalFile[]> | undefined;
let receiver: OnIncomingFiles | undefined;

/** For a screen that is always mounted. */
export function useLeadToImport(): void {
  const navigation = useAppNavigation();
  useEffect(
    () =>
      watchIncomingFiles((files) => {
        if (receiver) return receiver(files);
        waiting = files;
        navigation.navigate('Import');
      }),
    [navigation],
  );
}

/** For the Import screen, which takes them while it is on show. */
export function useIncomingFiles(onFiles: OnIncomingFiles): void {
  const inView = useInView();
  const receive = useEffectEvent(onFiles);
  useEffect(() => {
    if (!inView) return;
    receiver = (files) => receive(files);
    if (waiting) receiver(waiting);
    waiting = undefined;
    return () => (receiver = undefined);
  }, [inView]);
}
