export const LOG_LEVELS = ["warn", "error", "fatal"];
