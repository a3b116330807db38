export const MAX_TEXT_LENGTH = 80;
export const MAX_WORD_LENGTH = 30;
export const MAX_LABEL_LENGTH = 40;
export const MIN_DATE = "1900-01-01";

export const MAX_STROKE_COUNT = 200;
export const MIN_STROKE_POINT_COUNT = 3;
export const MIN_STROKE_WIDTH = 0.005;
export const MAX_STROKE_WIDTH = 0.03;
export const STROKE_WIDTHS = { thin: 0.008, medium: 0.015, thick: 0.028 };
// 200 strokes of 500 points serialize to 1.4 MB, below Android's 2 MB limit for one value.
export const MAX_STROKE_POINT_COUNT = 500;
export const MAX_SVG_PATH_LENGTH = 65536;

export const SKETCH_TIMEOUT_MS = 15 * 1000;
export const LOCK_TIMEOUT_MS = 60 * 1000;
export const REMINDER_DAY_COUNT = 45;

export const BACKUP_DEBOUNCE_MS = 30 * 1000;
export const BACKUP_INTERVAL_MS = 60 * 60 * 1000;
export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;
