import * as v from "valibot";
import { createEmptyList, createIntegerSchema, defaultToNull } from "../../utils/common/validation";

const optionalString = defaultToNull(v.string());

/** State that belongs to this installation and is not part of a backup. */
export const deviceStateSchema = v.object({
  // Whether the days changed since the last upload.
  isBackupPending: v.optional(v.boolean(), true),
  // The portable settings of the last upload, as JSON.
  backedUpSettings: optionalString,
  // The cloud file has every day that was last edited by this time. null if that is unknown.
  backedUpUntil: optionalString,
  // Starts the hourly limit. A backup that the user asked for does not.
  lastAutomaticBackupAt: optionalString,
  backupErrorCode: defaultToNull(
    v.picklist([
      "unavailable",
      "conflict",
      "damaged",
      "unreadable_file",
      "newer_version",
      "too_large",
      "export_failed"
    ])
  ),
  backupFailingSince: optionalString,
  // The exportedAt values of the cloud files that this diary wrote, restored or merged.
  ownedBackupTimes: v.optional(v.array(v.string()), createEmptyList),
  // The unreadable parts of the diary that the cloud file already lacks.
  acceptedDamagedIds: v.optional(v.array(v.string()), createEmptyList),
  isBackupInvitationDismissed: v.optional(v.boolean(), false),
  // The last restore, merge or import, until a day changes. The other fields describe the diary
  // before it.
  undoPoint: defaultToNull(
    v.object({
      source: v.picklist(["backup", "import"]),
      dayCount: createIntegerSchema(0),
      ownedBackupTimes: v.array(v.string())
    })
  ),
  isReminderBlocked: v.optional(v.boolean(), false)
});

export const DEFAULT_DEVICE_STATE = v.parse(deviceStateSchema, {});
