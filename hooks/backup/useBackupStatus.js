import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useStoredState } from "../../contexts/StorageContext";
import useInstantFormat from "./useInstantFormat";

const ERROR_REASONS = {
  unavailable: msg`Your cloud storage couldn't be reached.`,
  conflict: msg`The backup has days that aren't on this phone.`,
  damaged: msg`Some days can't be read on this phone.`,
  unreadable_file: msg`The backup that is already there can't be read.`,
  newer_version: msg`The backup there needs a newer version of Pencilday.`,
  too_large: msg`The backup would be over 100 MB.`,
  export_failed: msg`This phone's storage couldn't be read.`
};

/** Returns `{ summary, reason }`. `reason` is null unless backup is on and has stopped. */
export default function useBackupStatus() {
  const { t } = useLingui();
  const formatInstant = useInstantFormat();
  const lastBackupAt = useStoredState((state) => state.settings.lastBackupAt);
  const errorCode = useStoredState(({ settings, deviceState }) =>
    settings.backupOn ? deviceState.backupErrorCode : null
  );

  function getSummary() {
    if (!lastBackupAt) {
      return errorCode ? t`Not backed up since backup was turned on` : t`No backup yet`;
    }
    const { date, time, isToday } = formatInstant(lastBackupAt);
    if (errorCode) {
      return isToday ? t`Not backed up since ${time} today` : t`Not backed up since ${date}`;
    }
    return isToday ? t`Last backup today, ${time}` : t`Last backup ${date}, ${time}`;
  }

  return { summary: getSummary(), reason: errorCode && t(ERROR_REASONS[errorCode]) };
}
