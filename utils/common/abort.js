// React Native's AbortSignal has no throwIfAborted and no reason.
const createAbortError = () =>
  Object.assign(new Error("The operation was aborted"), { name: "AbortError" });

export const isAbortError = (error) => error?.name === "AbortError";

export function throwIfAborted(signal) {
  if (signal?.aborted) throw createAbortError();
}

/** Settles like `promise`, or rejects as soon as `signal` aborts. The work itself continues. */
export function rejectOnAbort(promise, signal) {
  return new Promise((resolve, reject) => {
    if (signal?.aborted) reject(createAbortError());
    signal?.addEventListener("abort", () => reject(createAbortError()));
    promise.then(resolve, reject);
  });
}

/** A `catch` handler that turns an AbortError into null. */
export function ignoreAbortError(error) {
  if (isAbortError(error)) return null;
  throw error;
}
