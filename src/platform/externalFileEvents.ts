import type { ExternalFile, IncomingIntents } from '@pitchloom/system';
import { Linking, Platform } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';
import type { AssetSource } from '../model/asset';
import { convertUriToPath, getFileName, isFileUri } from './fileUri';

type ExternalFileListener = (file: ExternalFile, source: AssetSource) => void;

/** iOS copies a shared or opened file into the app's inbox, and does not tell the two apart. */
function observeOpenedUrls(listener: ExternalFileListener): void {
  function handleUrl(url: string | null | undefined): void {
    if (url && isFileUri(url)) {
      listener({ uri: url, name: getFileName(convertUriToPath(url)) }, 'open-in');
    }
  }
  Linking.addEventListener('url', ({ url }) => handleUrl(url));
  Linking.getInitialURL().then(handleUrl);
}

function observeIntents(listener: ExternalFileListener): void {
  NitroModules.createHybridObject<IncomingIntents>('IncomingIntents').setFileListener(
    (file, isShared) => listener(file, isShared ? 'share' : 'open-in'),
  );
}

/** Reports the files that other apps share or open, including one that launched the app. */
export const observeExternalFiles = Platform.OS === 'ios' ? observeOpenedUrls : observeIntents;
