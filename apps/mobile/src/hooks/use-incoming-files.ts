// Leads to Import when a file is dropped on the app or opened with it.
import { useEffect } from 'react';

import { watchIncomingFiles } from '../device/incoming-files';
import { useIncomingFiles } from '../stores/incoming-files';
import { useAppNavigation } from './use-app-navigation';

export function useImportOfIncomingFiles(): void {
  const navigation = useAppNavigation();
  useEffect(
    () =>
      watchIncomingFiles((files) => {
        useIncomingFiles.setState({ files });
        navigation.navigate('Import', undefined, { merge: true });
      }),
    [navigation],
  );
}
