import { msg } from "@lingui/core/macro";
import { BackupFileError } from "../../utils/backup/BackupFileError";
import { describeBackupFileError } from "../backup/fileMessages";

// `[title, message]` for each code of ImportError.
const REFUSALS = {
  empty: [msg`This file is empty`, msg`Export your diary again, then choose the new file.`],
  too_large: [
    msg`This file is too large`,
    msg`It holds more than 100 MB of text. Export a few years at a time, and import each part.`
  ],
  unknown_format: [
    msg`Can't find a diary in this file`,
    msg`Choose an export from Daylio, Day One, Journey, Pixy, Pixels or Joodle, or a spreadsheet saved as CSV.`
  ],
  pdf: [
    msg`A PDF can't be imported`,
    msg`Export your diary again as CSV, JSON or ZIP, then choose that file.`
  ],
  workbook: [
    msg`Save it as CSV first`,
    msg`This is an Excel, Numbers or other office document. In your spreadsheet app, save it as “CSV UTF-8”, then choose that file.`
  ],
  wrong_encoding: [
    msg`Some letters would be lost`,
    msg`This file's text isn't in the UTF-8 encoding. Choose the original export, or save it again as UTF-8. In Excel, that is “CSV UTF-8”.`
  ],
  damaged_file: [
    msg`This file is damaged`,
    msg`It was cut short or edited. Export or download it again.`
  ],
  damaged_archive: [
    msg`This archive is damaged`,
    msg`It may not have finished downloading. Export or download it again.`
  ],
  encrypted_archive: [
    msg`This archive has a password`,
    msg`Unpack it in your Files app, then choose the JSON or CSV file inside.`
  ],
  unsupported_archive: [
    msg`This archive can't be opened`,
    msg`It uses an unusual kind of compression. Unpack it, then choose the JSON or CSV file inside.`
  ],
  no_diary_in_archive: [
    msg`No diary in this archive`,
    msg`It has no JSON or CSV file with entries. Export your diary again as JSON or CSV.`
  ],
  no_date_column: [
    msg`No column of dates`,
    msg`Pencilday reads a table with one column of dates and one of text, saved as CSV. This file has no such table.`
  ],
  no_dates: [
    msg`The dates can't be read`,
    msg`Each date needs its day, month and year, such as 2024-03-31.`
  ],
  no_text_column: [
    msg`No column of text`,
    msg`This table has dates, but no words beside them. Name the column that you want “Text”, then try again.`
  ],
  no_days: [
    msg`No days in this file`,
    msg`It has no entries with words, a mood or a drawing. Check which journal and dates you exported.`
  ],
  only_future_days: [
    msg`These days are still to come`,
    msg`Every date in this file is in the future. Check the file's years, and your phone's date.`
  ]
};

/** Returns the dialog for an error for which isRefusal is true. */
export function describeImportError(i18n, error) {
  if (error instanceof BackupFileError) return describeBackupFileError(error, i18n);
  const [title, message] = REFUSALS[error.code];
  return { title: i18n.t(title), message: i18n.t(message) };
}

/** Returns the dialog for a file that the system could not deliver. */
export function describeReadFailure(i18n) {
  return {
    title: i18n.t(msg`Can't open this file`),
    message: i18n.t(msg`If it is in cloud storage, save it to this phone first, then try again.`)
  };
}
