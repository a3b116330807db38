// Usage: npm run --silent inspect:import -- FILE. Prints what importing FILE into an empty diary
// gives, or exits with 1 and the cause. See docs/import.md.
import path from "node:path";
import { readAndClose } from "../utils/files/readableFile";
import { countSkippedItems } from "../utils/import/omissions";
import { prepareImport } from "../utils/import/prepareImport";
import { createDefaultEnvironment } from "./import/defaultEnvironment";
import { openNodeFile } from "./import/openNodeFile";

async function inspectFile(filePath) {
  if (!filePath) throw new Error("Usage: npm run --silent inspect:import -- FILE");
  const environment = createDefaultEnvironment();

  async function askDateOrder(question) {
    const dateOrder = await environment.askDateOrder(question);
    console.error(`Ambiguous dates such as "${question.dateText}" are read as ${dateOrder}`);
    return dateOrder;
  }

  // npm runs a script in the project's root, and names the caller's directory in INIT_CWD.
  const file = openNodeFile(path.resolve(process.env.INIT_CWD ?? "", filePath));
  const { format, contents, omissions } = await readAndClose(file, () =>
    prepareImport(file, { ...environment, askDateOrder })
  );
  return {
    format,
    days: contents.entries.map(({ date, text, note, mood, sketchId }) => ({
      date,
      text,
      note,
      mood,
      sketchId
    })),
    skippedCount: countSkippedItems(omissions)
  };
}

inspectFile(process.argv[2]).then(
  (result) => console.log(JSON.stringify(result, null, 2)),
  (error) => {
    console.error(error.message);
    process.exitCode = 1;
  }
);
