import { readFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import type { HttpServer } from 'vite';
import { WebSocketServer, type WebSocket } from 'ws';
import { connectPeer } from '../rpc/connectPeer';
import { RPC_PATH, type BrowserExports } from '../rpc/peerExports';
import type { Host } from './createHost';

const MAX_MICROPHONE_BACKLOG_FRAMES = 24000;
/** About 35 ms of stereo. A message for each device tick would keep a slow browser busy. */
const OUTPUT_MESSAGE_SAMPLES = 3000;

/** Looks each method up at call time, so a script can replace one while the preview runs. */
function exportService(service: object) {
  return Object.fromEntries(
    Object.entries(service).map(([name, value]) => [
      name,
      typeof value === 'function'
        ? (...args: unknown[]) => Reflect.get(service, name)(...args)
        : value,
    ]),
  );
}

async function connectBrowser(socket: WebSocket, { services, deviceClock }: Host) {
  const { requestPermission, addAddressListener, startTcpServer } = services.localNetwork;
  let microphoneSamples: number[] = [];
  const browser = await connectPeer<BrowserExports>(
    { send: bytes => socket.send(bytes), setListener: listener => socket.on('message', listener) },
    {
      database: exportService(services.database),
      engine: exportService(services.engine),
      files: exportService(services.files),
      keyValueStore: exportService(services.keyValueStore),
      localNetwork: { requestPermission, addAddressListener, startTcpServer },
      readFile: (path: string) => readFile(path),
      writeMicrophoneAudio(samples: ArrayBuffer) {
        const backlog = [...microphoneSamples, ...new Float32Array(samples)];
        microphoneSamples = backlog.slice(-MAX_MICROPHONE_BACKLOG_FRAMES);
      },
    },
  );
  const readDefaultInput = deviceClock.readInput;
  deviceClock.readInput = (frameCount, sampleRate) =>
    microphoneSamples.length >= frameCount
      ? Float32Array.from(microphoneSamples.splice(0, frameCount))
      : readDefaultInput(frameCount, sampleRate);
  const outputSamples: number[] = [];
  deviceClock.onOutput = (samples, sampleRate, inputEnabled) => {
    if (outputSamples.push(...samples) < OUTPUT_MESSAGE_SAMPLES) return;
    browser.playAudio(Float32Array.from(outputSamples.splice(0)).buffer, sampleRate, inputEnabled);
  };
}

/**
 * Serves a new host to each page load of the preview, which models a relaunch of the app. The host
 * can read and write files, so only the preview's own origin may connect.
 */
export function serveHost(httpServer: HttpServer, startHost: () => Host): () => void {
  const socketServer = new WebSocketServer({ noServer: true });
  let closeCurrentHost = () => {};

  function acceptSocket(socket: WebSocket) {
    closeCurrentHost();
    const host = startHost();
    const closeHost = () => {
      socket.removeAllListeners('close').removeAllListeners('message').terminate();
      host.close();
      closeCurrentHost = () => {};
    };
    closeCurrentHost = closeHost;
    socket.on('close', closeHost);
    connectBrowser(socket, host);
  }

  httpServer.on('upgrade', (request: IncomingMessage, stream: Duplex, head: Buffer) => {
    if (request.url !== RPC_PATH) return;
    const { port } = httpServer.address() as AddressInfo;
    const allowedOrigins = [`http://127.0.0.1:${port}`, `http://localhost:${port}`];
    if (allowedOrigins.includes(request.headers.origin ?? '')) {
      socketServer.handleUpgrade(request, stream, head, acceptSocket);
    } else {
      stream.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    }
  });
  return () => closeCurrentHost();
}
