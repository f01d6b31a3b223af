import type { TcpConnection, TcpConnectionListener } from '../services/interfaces/LocalNetwork';

/** The part of react-native-tcp-socket's `Socket` that the app uses. */
export interface TcpSocket {
  on(event: 'data', listener: (data: Uint8Array | string) => void): unknown;
  on(event: 'end' | 'error' | 'close', listener: () => void): unknown;
  write(bytes: Uint8Array, encoding: undefined, onWritten: () => void): unknown;
  pause(): unknown;
  resume(): unknown;
  destroy(): unknown;
}

/**
 * Gives `socket` the behaviour of `TcpConnection`, from which it differs in three ways: `end` drops
 * unsent bytes on Android, `close` can precede the data that arrived during a pause, and any call
 * on a closed socket throws on a native thread, which ends the app.
 */
export function adaptTcpSocket(
  socket: TcpSocket,
  acceptConnection: (connection: TcpConnection) => TcpConnectionListener,
): void {
  let isClosed = false;
  let isEnding = false;
  let isPausable = true;
  let pendingWriteCount = 0;

  /** The socket emits its held data synchronously, unless the listener pauses it again. */
  function releaseHeldData(): void {
    if (!isClosed) {
      isPausable = false;
      socket.resume();
    }
  }

  function reportClose(): void {
    if (!isClosed) {
      isClosed = true;
      // Deferred, so that the listener is never called from inside one of its own calls.
      Promise.resolve().then(() => listener.onClose());
    }
  }

  function destroy(): void {
    if (!isClosed) {
      reportClose();
      // On Android the reading thread of a paused socket would wait forever.
      socket.resume();
      socket.destroy();
    }
  }

  function destroyIfEnded(): void {
    if (isEnding && pendingWriteCount === 0) {
      destroy();
    }
  }

  function end(): void {
    isEnding = true;
    destroyIfEnded();
  }

  const listener = acceptConnection({
    write(bytes) {
      if (!isClosed && !isEnding) {
        pendingWriteCount += 1;
        socket.write(bytes, undefined, () => {
          pendingWriteCount -= 1;
          destroyIfEnded();
        });
      }
    },
    pause() {
      if (!isClosed && isPausable) {
        socket.pause();
      }
    },
    resume() {
      if (!isClosed) {
        socket.resume();
      }
    },
    end,
    destroy,
  });

  socket.on('data', data => {
    // The socket emits strings only after `setEncoding`.
    if (!isClosed && typeof data !== 'string') {
      listener.onData(data);
    }
  });
  socket.on('end', () => {
    releaseHeldData();
    end();
  });
  socket.on('close', () => {
    releaseHeldData();
    reportClose();
  });
  // The library destroys the socket before it emits the error.
  socket.on('error', reportClose);
}
