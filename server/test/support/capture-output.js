import { onTestFinished, vi } from "vitest";

/** Returns a function that gives everything written to stdout and stderr so far. */
export function captureOutput() {
  const spies = [process.stdout, process.stderr].map((stream) =>
    vi.spyOn(stream, "write").mockReturnValue(true)
  );
  onTestFinished(() => vi.restoreAllMocks());
  return () => spies.flatMap((spy) => spy.mock.calls.map(([chunk]) => chunk)).join("");
}
