import { decode, encode, ExtensionCodec } from '@msgpack/msgpack';
import { createBirpc } from 'birpc';

type AnyFunction = (...args: unknown[]) => unknown;

interface PeerFunctions {
  getExports(): unknown;
  callFunction(functionId: number, args: unknown[]): unknown;
}

export interface Channel {
  send(bytes: Uint8Array): void;
  setListener(listener: (bytes: Uint8Array) => void): void;
}

/**
 * Connects the preview and its host. Each side's `exports` may contain functions, as may their
 * arguments and results; the other side receives them as asynchronous proxies.
 */
export async function connectPeer<PeerExports>(channel: Channel, exports: unknown) {
  const localFunctions: AnyFunction[] = [];
  const extensionCodec = new ExtensionCodec();
  extensionCodec.register({
    type: 0,
    encode: value =>
      typeof value === 'function' ? encode(localFunctions.push(value as AnyFunction) - 1) : null,
    decode: bytes => {
      const functionId = decode(bytes) as number;
      // MessagePack would encode an omitted optional argument as null, which Nitro rejects.
      return (...args: unknown[]) =>
        rpc.callFunction(
          functionId,
          args.filter(arg => arg !== undefined),
        );
    },
  });
  extensionCodec.register({
    type: 1,
    encode: value => (value instanceof ArrayBuffer ? new Uint8Array(value) : null),
    decode: bytes => new Uint8Array(bytes).buffer,
  });
  extensionCodec.register({
    type: 2,
    encode: value => (value instanceof Error ? encode(value.message) : null),
    decode: bytes => new Error(decode(bytes) as string),
  });

  const rpc = createBirpc<PeerFunctions, PeerFunctions>(
    {
      getExports: () => exports,
      callFunction: (functionId, args) => localFunctions[functionId](...args),
    },
    {
      post: bytes => channel.send(bytes),
      on: listener => channel.setListener(listener),
      serialize: message => encode(message, { extensionCodec, ignoreUndefined: true }),
      deserialize: bytes => decode(bytes, { extensionCodec }),
      timeout: -1,
    },
  );
  return (await rpc.getExports()) as PeerExports;
}
