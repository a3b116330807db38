import { z } from "zod";

/** State that belongs to this installation and is not part of a backup. */
export const deviceStateSchema = z.object({
  isBackupPending: z.boolean(),
  backupProblem: z.enum(["unavailable", "conflict", "damaged", "too_large"]).nullable(),
  // The exportedAt values of the cloud files that this diary wrote or was restored from.
  ownedBackupTimes: z.array(z.string()),
  // Unreadable months and sketches that the user agreed to leave out of the backup.
  acceptedDamagedIds: z.array(z.string()),
  isReminderBlocked: z.boolean()
});

export const DEFAULT_DEVICE_STATE = {
  isBackupPending: true,
  backupProblem: null,
  ownedBackupTimes: [],
  acceptedDamagedIds: [],
  isReminderBlocked: false
};
