import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../contexts/AppContext';
import type { RouteParams } from './routes';

/** Opens the Import sheet for each file that another app shares or opens. */
export function useIncomingFiles(navigation: NavigationContainerRef<RouteParams>): void {
  const { importSources } = useServices();
  useEffect(
    () =>
      importSources.addIncomingFileListener(file =>
        navigation.dispatch(StackActions.push('Import', { file })),
      ),
    [importSources, navigation],
  );
}
