const { format } = require('node:util');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

require('react-native-reanimated').setUpTests();

// CanvasKit is loaded outside Jest's sandbox, and checks a gradient's colors with `instanceof Array`.
const { BLACK, getColorComponents, Shader } = global.CanvasKit;
const CanvasKitArray = getColorComponents(BLACK).constructor;
const { MakeRadialGradient } = Shader;
Shader.MakeRadialGradient = (center, radius, colors, ...options) =>
  MakeRadialGradient(center, radius, CanvasKitArray.from(colors), ...options);

// Reanimated installs its frame callback registry in a real timeout, so fake timers start after it.
beforeAll(async () => {
  await new Promise((resolve) => setTimeout(resolve, 0));
  jest.useFakeTimers();
});

/** Logged once by the toast library. */
const IGNORED_MESSAGE = /^SafeAreaView has been deprecated/;

const consoleMessages = [];

beforeEach(() => {
  jest.clearAllMocks();
  for (const method of ['warn', 'error']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

// React only logs an update outside `act` and an error that the crash screen has caught.
afterEach(() => {
  expect(consoleMessages.splice(0).filter((message) => !IGNORED_MESSAGE.test(message))).toEqual([]);
});
