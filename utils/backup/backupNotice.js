const MAX_SILENT_FAILURE_MS = 3 * 24 * 60 * 60 * 1000;
const INVITATION_DAY_COUNT = 14;
// A retry can succeed after these. Every other error needs the user.
const TRANSIENT_ERROR_CODES = ["unavailable", "export_failed"];

/** Returns what Month says about backup: a backupErrorCode, "invitation", or null for nothing. */
export function getBackupNotice(state, now) {
  const { settings, deviceState, dayCount, hasDamage, hasLostDays } = state;
  const { backupErrorCode, backupFailingSince, isBackupInvitationDismissed } = deviceState;
  if (!settings.backupOn) {
    return dayCount >= INVITATION_DAY_COUNT && !isBackupInvitationDismissed ? "invitation" : null;
  }
  if (hasLostDays || (hasDamage && deviceState.acceptedDamagedIds.length === 0)) return "damaged";
  if (!TRANSIENT_ERROR_CODES.includes(backupErrorCode)) return backupErrorCode;
  const failingMs = now.getTime() - Date.parse(backupFailingSince);
  return failingMs >= MAX_SILENT_FAILURE_MS ? backupErrorCode : null;
}
