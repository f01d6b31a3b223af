import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../contexts/AppContext';
import type { IncomingFile } from '../services/interfaces/ImportSources';
import type { RouteParams } from './routes';

/**
 * Opens the Import sheet for each file that another app shares or opens. Files wait for their turn,
 * because a finished import closes every sheet beneath its own.
 */
export function useIncomingFiles(navigation: NavigationContainerRef<RouteParams>): void {
  const { importSources } = useServices();

  useEffect(() => {
    const waitingFiles: IncomingFile[] = [];

    function showNextFile() {
      const route = navigation.getCurrentRoute();
      if (route?.name === 'Import' && route.params?.file) return;
      const file = waitingFiles.shift();
      if (file) navigation.dispatch(StackActions.push('Import', { file }));
    }

    const subscriptions = [
      navigation.addListener('state', showNextFile),
      importSources.addIncomingFileListener(file => {
        waitingFiles.push(file);
        showNextFile();
      }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [importSources, navigation]);
}
