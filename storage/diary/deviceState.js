import { z } from "zod";

const optionalString = z.string().nullable().default(null);

/** State that belongs to this installation and is not part of a backup. */
export const deviceStateSchema = z.object({
  // Whether the days changed since the last upload.
  isBackupPending: z.boolean().default(true),
  // The portable settings of the last upload, as JSON.
  backedUpSettings: optionalString,
  // The cloud file has every day that was last edited by this time. null if that is unknown.
  backedUpUntil: optionalString,
  // Starts the hourly limit. A backup that the user asked for does not.
  lastAutomaticBackupAt: optionalString,
  backupErrorCode: z
    .enum([
      "unavailable",
      "conflict",
      "damaged",
      "unreadable_file",
      "newer_version",
      "too_large",
      "export_failed"
    ])
    .nullable()
    .default(null),
  backupFailingSince: optionalString,
  // The exportedAt values of the cloud files that this diary wrote, restored or merged.
  ownedBackupTimes: z.array(z.string()).default([]),
  // The unreadable parts of the diary that the cloud file already lacks.
  acceptedDamagedIds: z.array(z.string()).default([]),
  isBackupInvitationDismissed: z.boolean().default(false),
  // The last restore, merge or import, until a day changes. The other fields describe the diary
  // before it.
  undoPoint: z
    .object({
      source: z.enum(["backup", "import"]),
      dayCount: z.int(),
      ownedBackupTimes: z.array(z.string())
    })
    .nullable()
    .default(null),
  isReminderBlocked: z.boolean().default(false)
});

export const DEFAULT_DEVICE_STATE = deviceStateSchema.parse({});
