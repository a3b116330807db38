import { msg } from "@lingui/core/macro";

const ERROR_MESSAGES = {
  newer_version: msg`This backup was made by a newer version of Pencilday.`,
  too_large: msg`The file is larger than 100 MB.`,
  empty: msg`The file is empty.`,
  incomplete: msg`The file is cut short. It may not have finished downloading.`,
  malformed: msg`The file was edited or damaged, and can no longer be read.`,
  rich_text: msg`This is a rich text (RTF) document. A Pencilday backup is a plain file that ends in .json.`,
  wrong_encoding: msg`The file was saved again in another text encoding, such as UTF-16. Use the original, or save it as UTF-8.`,
  not_a_backup: msg`This isn't a Pencilday backup. For a file from another diary, use Import.`
};

/** Returns the dialog for a BackupFileError. */
export function describeBackupFileError({ code }, i18n) {
  const title =
    code === "newer_version" ? msg`Update the app to restore` : msg`Can't restore this file`;
  return { title: i18n.t(title), message: i18n.t(ERROR_MESSAGES[code]) };
}
