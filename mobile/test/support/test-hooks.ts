import { cleanup, configure } from '@testing-library/react-native';

const IGNORED_WARNINGS = [
  // Redux Toolkit logs this whenever the machine is slow.
  /StateInvariantMiddleware took \d+ms/,
  // react-native-zoom-toolkit passes dependency lists, which Reanimated needs only in browsers.
  /\[Reanimated\] Dependencies should only be used on the web/,
];

configure({ asyncUtilTimeout: 30_000 });

// In development React captures a stack for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

const loggedMessages = [];
for (const method of ['error', 'warn']) {
  jest.spyOn(console, method).mockImplementation((...values) => loggedMessages.push(values.map(String).join(' ')));
}

// React logs its warnings, and every render error that a boundary catches, such as raw text outside <Text>.
afterEach(async () => {
  await cleanup();
  expect(
    loggedMessages.splice(0).filter((message) => !IGNORED_WARNINGS.some((pattern) => pattern.test(message))),
  ).toEqual([]);
});
