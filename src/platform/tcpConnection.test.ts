import type { Socket } from 'react-native-tcp-socket';
import type { TcpConnection } from '../services/interfaces/LocalNetwork';
import { adaptTcpSocket } from './tcpConnection';

// The library's own Socket class runs on a mock of its native module.
const mockNativeSockets = {
  write: jest.fn(),
  pause: jest.fn(),
  resume: jest.fn(),
  end: jest.fn(),
  destroy: jest.fn(),
};

jest.mock('react-native', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  class NativeEventEmitter extends EventEmitter {
    addListener(name: string, listener: () => void) {
      super.addListener(name, listener);
      return { remove: () => this.removeListener(name, listener) };
    }
  }
  return {
    NativeEventEmitter,
    NativeModules: {
      get TcpSockets() {
        return mockNativeSockets;
      },
    },
  };
});

const { Socket: LibrarySocket } = jest.requireActual('react-native-tcp-socket');

/** The listener pauses on every chunk, as the upload server does while it writes to disk. */
function openConnection() {
  const socket: Socket = new LibrarySocket();
  const emitNativeEvent = (name: string, fields: object = {}) =>
    socket._eventEmitter.emit(name, { id: socket._id, ...fields });
  socket.allowHalfOpen = true;
  emitNativeEvent('connect', { connection: {} });

  const events: string[] = [];
  const connections: TcpConnection[] = [];
  adaptTcpSocket(socket, connection => {
    connections.push(connection);
    return {
      onData(bytes) {
        events.push(Buffer.from(bytes).toString());
        connection.pause();
      },
      onClose: () => events.push('closed'),
    };
  });
  const receiveText = (text: string) =>
    emitNativeEvent('data', { data: Buffer.from(text).toString('base64') });
  return { connection: connections[0], events, emitNativeEvent, receiveText };
}

beforeEach(() => jest.clearAllMocks());

test('end closes the socket only after its writes are sent', () => {
  const { connection, emitNativeEvent } = openConnection();

  connection.write(new Uint8Array([1]));
  connection.end();
  expect(mockNativeSockets.destroy).not.toHaveBeenCalled();
  emitNativeEvent('written', { msgId: 0 });

  expect(mockNativeSockets.destroy).toHaveBeenCalledTimes(1);
});

test.each(['end', 'close'])('data held during a pause precedes the %s event', async eventName => {
  const { events, emitNativeEvent, receiveText } = openConnection();
  const heldText = 'b'.repeat(40000);

  receiveText('a');
  receiveText(heldText);
  emitNativeEvent(eventName);
  await Promise.resolve();

  expect(events.join('')).toBe(`a${heldText}closed`);
});

test('an error that a close follows is reported once', async () => {
  const { events, emitNativeEvent } = openConnection();

  emitNativeEvent('error', { error: 'Connection reset' });
  emitNativeEvent('close');
  await Promise.resolve();

  expect(events).toEqual(['closed']);
});

test('no call reaches the native module after an error', () => {
  const { connection, emitNativeEvent, receiveText } = openConnection();
  receiveText('a');
  emitNativeEvent('error', { error: 'Connection reset' });
  jest.clearAllMocks();

  connection.resume();
  connection.pause();
  connection.write(new Uint8Array([1]));
  connection.end();

  expect(Object.values(mockNativeSockets).flatMap(call => call.mock.calls)).toEqual([]);
});

test('destroy discards the data held during a pause', async () => {
  const { connection, events, receiveText } = openConnection();
  receiveText('a');
  receiveText('b');

  connection.destroy();
  await Promise.resolve();

  expect(events).toEqual(['a', 'closed']);
});
