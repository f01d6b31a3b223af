require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The real engine works on its own threads, which a loaded machine can delay.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20000 });

// Engine callbacks and timers update the app at any time, so tests wait for results instead of
// wrapping every update in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
