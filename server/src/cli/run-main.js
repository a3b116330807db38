import { SetupError } from "./setup-error.js";

/** Runs the main function of a process, reporting a SetupError without a stack trace. */
export async function runMain(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
