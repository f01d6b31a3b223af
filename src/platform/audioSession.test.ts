import type { AudioPort, AudioPorts, PortKind } from '@pitchloom/system';
import { createAudioSession } from './audioSession';

const createPort = (kind: PortKind, id: string = kind): AudioPort => ({ id, kind, name: id });

function createSession(ports: Partial<AudioPorts> = {}) {
  const router = {
    getPorts: async () => ({ inputs: [], outputs: [], ...ports }),
    selectInput: jest.fn(async () => {}),
    releaseInput: jest.fn(async () => {}),
    setAudioFocus: jest.fn(),
    setListeners: jest.fn(),
  };
  const permission = {
    hasMicrophonePermission: async () => true,
    requestMicrophonePermission: async () => true,
  };
  return { router, session: createAudioSession(router, permission) };
}

test('the built-in microphones become one first input with an empty id', async () => {
  const inputs = [
    createPort('wired'),
    createPort('builtin', 'front'),
    createPort('builtin', 'back'),
  ];

  const routes = await createSession({ inputs }).session.getRoutes();

  expect(routes.inputs).toEqual([{ id: '', kind: 'builtin', name: 'front' }, createPort('wired')]);
});

test('the built-in microphone is offered when the system lists no input', async () => {
  const routes = await createSession().session.getRoutes();

  expect(routes.inputs).toEqual([{ id: '', kind: 'builtin', name: '' }]);
});

test.each<[PortKind[], PortKind]>([
  [['builtin'], 'builtin'],
  [['builtin', 'wired'], 'wired'],
  [['builtin', 'wired', 'bluetooth'], 'bluetooth'],
])('the outputs %j give the kind %s', async (kinds, expectedKind) => {
  const { session } = createSession({ outputs: kinds.map(kind => createPort(kind)) });

  expect((await session.getRoutes()).outputKind).toBe(expectedKind);
});

test('an empty inputId selects an input', async () => {
  const { router, session } = createSession();

  await session.selectInput('');

  expect(router.selectInput).toHaveBeenCalledWith('');
});

test('a null inputId releases the input', async () => {
  const { router, session } = createSession();

  await session.selectInput(null);

  expect(router.releaseInput).toHaveBeenCalledTimes(1);
});
