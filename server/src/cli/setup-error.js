/** A fault in the operator's setup. Its message is one line that says what to do. */
export class SetupError extends Error {}
