/**
 * Describes an error for the log by its class, code and stack frames. The message is omitted
 * because a query error quotes its parameters, which contain the requested word.
 */
export function describeError(error) {
  const code = error.cause?.code ?? error.code ?? "no code";
  const frames = error.stack?.split("\n").filter((line) => line.startsWith("    at ")) ?? [];
  return [`${error.constructor.name} (${code})`, ...frames].join("\n");
}
