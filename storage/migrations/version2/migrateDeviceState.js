/** Converts the fields of a version 1 device state. The schema supplies the defaults of new ones. */
export function migrateDeviceState({ backupProblem, ...deviceState }) {
  return { ...deviceState, backupErrorCode: backupProblem };
}
