import babel from "vite-plugin-babel";
import { defineConfig } from "vitest/config";

export default defineConfig({
  // Only src/ has decorators.
  plugins: [babel({ include: /\/server\/src\/.*\.js$/, exclude: /node_modules/ })],
  test: {
    include: ["test/**/*.test.js"],
    globalSetup: "test/support/global-setup.js",
    testTimeout: 120_000,
    hookTimeout: 120_000
  }
});
