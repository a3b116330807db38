// The user-facing text of backup and restore.
import { formatDayCount } from "../../utils/dates/dateFormat";
import { compareByDate, toDateString, toTimeString } from "../../utils/dates/dates";

const PROBLEM_REASONS = {
  unavailable: "Your cloud storage couldn't be reached.",
  conflict: "A different backup is already there.",
  damaged: "Part of the diary couldn't be read.",
  too_large: "The backup would be over 100 MB."
};

/** Returns the Backup row's status as `{ text, isWarning }`. */
export function describeBackupStatus({ settings, deviceState }, today, dateFormat) {
  const { backupOn, lastBackupAt } = settings;
  const instant = lastBackupAt && new Date(lastBackupAt);
  const date = instant && toDateString(instant);
  const time =
    instant &&
    `${date === today ? "today" : dateFormat.formatShortDate(date)}, ${dateFormat.formatTime(toTimeString(instant))}`;

  if (backupOn && deviceState.backupProblem) {
    const status = `Not backed up since ${time ?? "backup was turned on"}`;
    return { text: `${status}. ${PROBLEM_REASONS[deviceState.backupProblem]}`, isWarning: true };
  }
  return { text: time ? `Last backup ${time}` : "No backup yet", isWarning: false };
}

/** Returns the day count and the date range of `entries`. */
export function describeEntries(entries, { formatShortDate }) {
  if (entries.length === 0) return "no days";
  const dates = [...entries].sort(compareByDate).map((entry) => entry.date);
  const range = [...new Set([dates[0], dates.at(-1)])].map(formatShortDate).join(" to ");
  return `${formatDayCount(entries.length)}, ${range}`;
}

/** Returns the dialog for a BackupFileError. */
export function describeBackupFileError({ code, date }, { formatShortDate }) {
  const day = date ? formatShortDate(date) : "one of the days";
  const cause = {
    newer_version: "This backup was made by a newer version of Pencilday.",
    too_large: "The file is larger than 100 MB.",
    empty: "The file is empty.",
    incomplete: "The file is cut short or damaged. It may not have finished downloading.",
    not_a_backup: "This isn't a Pencilday backup, or it was saved again in another format.",
    invalid_settings: "The settings in the file are damaged.",
    invalid_entry: `The entry for ${day} is damaged.`,
    invalid_sketch: `The drawing for ${day} is damaged.`,
    missing_sketch: `The drawing for ${day} is missing, or needs a newer version of Pencilday.`,
    duplicate_date: `The file has two entries for ${day}.`
  }[code];

  return {
    title: code === "newer_version" ? "Update the app to restore" : "Can't restore this file",
    message: `${cause} Nothing on this phone was changed.`
  };
}
