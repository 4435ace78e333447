jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

require('react-native-reanimated').setUpTests();

// Reanimated installs its frame callback registry in a real timeout, so fake timers start after it.
beforeAll(async () => {
  await new Promise((resolve) => setTimeout(resolve, 0));
  jest.useFakeTimers();
});
