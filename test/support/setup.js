// expo-router's testing library replaces Reanimated with this mock, which lacks useReducedMotion.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: jest.fn(() => true)
}));

// Not afterEach: unmounting after a test can still log a failure that the test injected.
beforeEach(() => {
  console.warn.mockRestore?.();
  console.error.mockRestore?.();
});
