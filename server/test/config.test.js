import { expect, test } from "vitest";
import { parseConfig } from "../src/config/app.config.js";

const DATABASE_URL = "postgres://localhost/pencilday";

test("applies the defaults", () => {
  expect(parseConfig({ DATABASE_URL })).toEqual({
    databaseUrl: DATABASE_URL,
    port: 3000,
    rateLimitPerMinute: 120,
    trustProxy: false
  });
});

test.each([
  ["DATABASE_URL", undefined],
  ["DATABASE_URL", "mysql://localhost/pencilday"],
  ["PORT", "http"],
  ["PORT", "70000"],
  ["RATE_LIMIT_PER_MINUTE", "0"],
  ["TRUST_PROXY", "true"]
])("names %s when it is %s", (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(`${name} must`);
});
