// Prints the app's book of a backup file through Chromium. See docs/book.md.
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { readBackupFile } from "../utils/backup/backupFile";
import { PAPER_SIZES } from "../utils/book/paper";
import { getPeriodType } from "../utils/dates/periods";
import { readAndClose } from "../utils/files/readableFile";
import { normalizeLabel } from "../utils/text/entryText";
import { createBook } from "./book/createBook";
import { printInChromium } from "./book/printInChromium";
import { openNodeFile } from "./import/openNodeFile";

const USAGE =
  "Usage: npm run --silent render:book -- BACKUP_FILE YYYY[-MM] OUTPUT_FILE [--paper a5|a4|letter] [--title TEXT] [--without-notes]";

// npm runs a script in the project's root, and names the caller's directory in INIT_CWD.
const resolvePath = (filePath) => path.resolve(process.env.INIT_CWD ?? "", filePath);

async function renderBook() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      paper: { type: "string", default: "a5" },
      title: { type: "string", default: "" },
      "without-notes": { type: "boolean" }
    }
  });
  const [backupPath, period, outputPath] = positionals;
  const isValidPeriod = ["year", "month"].includes(getPeriodType(period));
  if (!outputPath || !isValidPeriod || !Object.hasOwn(PAPER_SIZES, values.paper))
    throw new Error(USAGE);

  const file = openNodeFile(resolvePath(backupPath));
  const backup = await readAndClose(file, () => readBackupFile(file));
  for (const { code, date } of backup.omissions) console.error(`Omitted: ${code} ${date ?? ""}`);
  const { html } = await createBook(backup, period, {
    title: normalizeLabel(values.title),
    paper: values.paper,
    includesNotes: !values["without-notes"],
    language: backup.settings.language ?? undefined,
    sketchStyle: backup.settings.sketchStyle
  });
  await writeFile(resolvePath(outputPath), await printInChromium(html));
}

renderBook().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
