import { DrizzleQueryError } from "drizzle-orm";
import { expect, test } from "vitest";
import { describeError } from "../src/logging/describe-error.js";

test("describes a failed query in one line", () => {
  const error = new DrizzleQueryError("select $1", ["confidential"], { code: "57014" });
  expect(describeError(error)).toBe("Database query failed: DrizzleQueryError (57014)");
});

test("includes the stack frames of an unexpected error", () => {
  expect(describeError(new TypeError())).toMatch(/^TypeError \(no code\)\n {4}at /);
});

test("omits the message of an unexpected error", () => {
  expect(describeError(new TypeError("confidential"))).not.toContain("confidential");
});
