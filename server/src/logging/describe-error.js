import { DrizzleQueryError } from "drizzle-orm";

/** Returns the class and code of `error`. Its message could quote the requested word. */
export function summarizeError(error) {
  return `${error.constructor.name} (${error.cause?.code ?? error.code ?? "no code"})`;
}

/** Returns one line for a failed query, and the summary and stack frames of any other `error`. */
export function describeError(error) {
  if (error instanceof DrizzleQueryError) return `Database query failed: ${summarizeError(error)}`;
  const frames = error.stack?.split("\n").filter((line) => line.startsWith("    at ")) ?? [];
  return [summarizeError(error), ...frames].join("\n");
}
