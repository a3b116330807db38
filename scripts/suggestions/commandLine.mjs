import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { LANGUAGES } from "../../constants/languages.js";

function exitWithError(message) {
  console.error(message);
  process.exit(2);
}

/** Parses `LANGUAGE [FILE...]` and `options`. Exits with 2 if the arguments are invalid. */
export function parseLanguageArguments(usage, { options, minPathCount = 0 } = {}) {
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const [language, ...paths] = positionals;
  if (!LANGUAGES.includes(language) || paths.length < minPathCount) {
    exitWithError(`Usage: npm run --silent ${usage}\nLANGUAGE is one of: ${LANGUAGES.join(" ")}`);
  }
  const missingPath = paths.find((path) => !existsSync(path));
  if (missingPath) exitWithError(`File not found: ${missingPath}`);
  return { language, paths, options: values };
}

/** Returns every line of the UTF-8 file at `path`, blank ones included. */
export function readLines(path) {
  const lines = new TextDecoder().decode(readFileSync(path)).split(/\r\n?|\n/);
  return lines.at(-1) === "" ? lines.slice(0, -1) : lines;
}

export function listFixturePaths(language) {
  const directory = fileURLToPath(
    new URL(`../../test/fixtures/suggestions/${language}`, import.meta.url)
  );
  return readdirSync(directory).map((fileName) => join(directory, fileName));
}
