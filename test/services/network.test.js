import { startProcess } from "./support/startProcess";

/** Subscribes through NetInfo's real JavaScript. iOS reports no `isInternetReachable`. */
async function subscribeToNetwork(isConnected) {
  const { DeviceEventEmitter, NativeModules } = startProcess("ios");
  Object.assign(NativeModules.RNCNetInfo, {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => ({ type: "wifi", isConnected })
  });
  const listener = jest.fn();
  const unsubscribe = require("../../services/network").createNetwork().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  const emitState = (state) => DeviceEventEmitter.emit("netInfo.networkStatusDidChange", state);
  return { emitState, listener, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn(() => new Promise(() => {}));
});

test.each([
  [true, true],
  [false, false],
  [null, true]
])("an initial isConnected of %s is reported as %s", async (isConnected, expected) => {
  const { listener } = await subscribeToNetwork(isConnected);
  expect(listener).toHaveBeenLastCalledWith(expected);
});

test("reports a lost connection", async () => {
  const { emitState, listener } = await subscribeToNetwork(true);
  emitState({ type: "none", isConnected: false });
  expect(listener).toHaveBeenLastCalledWith(false);
});

test("reports nothing after unsubscribing", async () => {
  const { emitState, listener, unsubscribe } = await subscribeToNetwork(true);
  unsubscribe();
  emitState({ type: "none", isConnected: false });
  expect(listener).not.toHaveBeenCalledWith(false);
});

test("makes no reachability request", async () => {
  await subscribeToNetwork(true);
  expect(global.fetch).not.toHaveBeenCalled();
});
