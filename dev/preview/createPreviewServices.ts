import type { LocalNetwork } from '../../src/services/interfaces/LocalNetwork';
import { createSystemFakes } from '../fakes/createSystemFakes';
import { connectPeer } from '../rpc/connectPeer';
import { RPC_PATH, type BrowserExports, type HostExports } from '../rpc/peerExports';
import { BrowserAudio } from './BrowserAudio';
import { downloadHostFile, pickBrowserFile } from './browserFiles';

export type PreviewServices = Awaited<ReturnType<typeof createPreviewServices>>;

declare global {
  /** Browser tests and the screenshot script reach the stand-ins through these. */
  interface Window {
    previewServices: PreviewServices;
    configurePreview?: (services: PreviewServices) => void;
  }
}

async function connectHost(exports: BrowserExports): Promise<HostExports> {
  const socket = new WebSocket(`ws://${location.host}${RPC_PATH}`);
  socket.binaryType = 'arraybuffer';
  await new Promise(resolve => socket.addEventListener('open', resolve));
  return connectPeer(
    {
      send: bytes => socket.send(bytes),
      setListener: listener =>
        socket.addEventListener('message', ({ data }) => listener(new Uint8Array(data))),
    },
    exports,
  );
}

function adaptLocalNetwork({ localNetwork }: HostExports): LocalNetwork {
  return {
    ...localNetwork,
    addAddressListener(listener) {
      const subscription = localNetwork.addAddressListener(listener);
      return () => subscription.then(unsubscribe => unsubscribe());
    },
  };
}

export async function createPreviewServices() {
  const audio = new BrowserAudio();
  const host = await connectHost({ playAudio: audio.playAudio });
  audio.onMicrophoneAudio = host.writeMicrophoneAudio;

  const fakes = createSystemFakes();
  fakes.device.languageCodes = navigator.languages.map(tag => tag.split('-')[0]);
  fakes.importSources.pickFile = () => pickBrowserFile(host, '', 'file');
  fakes.importSources.pickVideo = () => pickBrowserFile(host, 'video/*', 'video');
  fakes.sharing.shareFile = fakes.sharing.saveFile = file => downloadHostFile(host, file);
  document.addEventListener('visibilitychange', () =>
    fakes.device.foregroundChanges.emit(!document.hidden),
  );

  const { database, engine, files, keyValueStore } = host;
  return {
    ...fakes,
    database,
    engine,
    files,
    keyValueStore,
    localNetwork: adaptLocalNetwork(host),
  };
}
