/**
 * Cancels the timeouts that are still pending when a test file ends. A sheet's closing animation
 * would otherwise fire after its environment is torn down, and fail the worker's next file.
 */
const startedTimeouts: ReturnType<typeof setTimeout>[] = [];

globalThis.setTimeout = new Proxy(setTimeout, {
  apply(startTimeout, receiver, parameters) {
    const timeout = Reflect.apply(startTimeout, receiver, parameters);
    startedTimeouts.push(timeout);
    return timeout;
  },
});

afterAll(() => startedTimeouts.forEach((timeout) => clearTimeout(timeout)));
export {};
