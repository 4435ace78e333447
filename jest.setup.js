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
for (const method of ['warn', 'error']) {
  jest
    .spyOn(console, method)
    .mockImplementation((...args) => consoleMessages.push(format(...args)));
}

beforeEach(() => {
  jest.clearAllMocks();
});

// A logged warning or error fails its test, because React reports caught render errors in that way.
afterEach(() => {
  expect(consoleMessages.splice(0).filter((message) => !IGNORED_MESSAGE.test(message))).toEqual([]);
});
