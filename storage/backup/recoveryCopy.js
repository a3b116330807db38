import pLimit from "p-limit";
import { toDiaryContents } from "../../utils/backup/planMerge";
import { isAbortError } from "../../utils/common/abort";
import { shiftDate } from "../../utils/dates/dates";
import { getToday } from "../../utils/dates/localTime";
import { DEFAULT_DEVICE_STATE } from "../diary/deviceState";
import { queryDamagedMonths } from "../diary/queries";
import { exportDiary } from "./diaryExport";
import { findRecoverableDays } from "./recoverableDays";
import { createRecoveryDirectory } from "./recoveryDirectory";

const COPY_FILE = "copy";
const UNDO_FILE = "undo";
// Its absence means that the lock was on. A removal needs no free space, so the lock fails closed.
const LOCK_OFF_FLAG = "lock-off";
// Set from the moment that days are found missing until the copy has nothing more to return.
const LOSS_FLAG = "days-lost";
const PREVIEW_DAY_COUNT = 4;

/**
 * A copy of the diary outside AsyncStorage, whose database Android deletes after one failed open.
 * Operations run one at a time. docs/storage.md has the rules.
 */
export function createRecoveryCopy({ diary, recoveryFiles, clock }) {
  const enqueue = pLimit(1);
  const directory = createRecoveryDirectory(recoveryFiles);
  let copiedRevision = diary.getState().revision;
  let lastAttemptDate = null;
  let snapshotRevision = null;

  const exportNow = (options) => exportDiary(diary, clock.now().toISOString(), options);
  const hasCopy = async () => (await directory.getSavedDate(COPY_FILE)) !== null;

  async function saveLockState() {
    await directory.setFlag(LOCK_OFF_FLAG, !diary.getState().settings.lockOn && (await hasCopy()));
  }

  /** Resolves to `{ copy, days }` if the copy can return any days, otherwise to null. */
  async function findRecovery() {
    const hasLostDays = diary.getState().hasLostDays || (await directory.hasFlag(LOSS_FLAG));
    if (!hasLostDays && !diary.getState().hasDamage) return null;
    const copy = await directory.readFile(COPY_FILE);
    const days = copy ? await findRecoverableDays(diary, copy, hasLostDays) : [];
    if (days.length > 0) return { copy, days };
    await directory.setFlag(LOSS_FLAG, false);
    return null;
  }

  /** Replaces the copy with an export, unless that would lose days. */
  async function replaceCopy({ chunks, dayCount, revision }) {
    const state = diary.getState();
    const lacksDays = revision === state.revision && dayCount < state.dayCount;
    // Without a damaged month to account for them, the missing days can be on any date.
    if (lacksDays && (await queryDamagedMonths(diary)).length === 0) {
      await directory.setFlag(LOSS_FLAG, true);
    }
    if (state.hasLostDays || (await findRecovery())) return;

    if (dayCount === 0) await directory.removeFile(COPY_FILE);
    else await directory.replaceFile(COPY_FILE, getToday(clock), chunks);
    await saveLockState();
  }

  async function isRefreshDue(today) {
    const savedOn = await directory.getSavedDate(COPY_FILE);
    if (savedOn === today || lastAttemptDate === today) return false;
    // Yesterday's copy waits for a change, so that today's one refresh includes today's entry.
    return (
      savedOn !== shiftDate(today, { days: -1 }) || diary.getState().revision !== copiedRevision
    );
  }

  async function refreshIfDue() {
    const { dayCount, deviceState, revision } = diary.getState();
    await saveLockState();
    // A snapshot is written before the change that sets undoPoint.
    if (!deviceState.undoPoint && revision !== snapshotRevision)
      await directory.removeFile(UNDO_FILE);

    const today = getToday(clock);
    if (dayCount > 0 && !(await isRefreshDue(today))) return;
    lastAttemptDate = dayCount > 0 ? today : null;
    await replaceCopy(await exportNow());
    copiedRevision = revision;
  }

  async function detectLoss() {
    const { dayCount, hasLostDays } = diary.getState();
    if ((diary.isNew || hasLostDays) && (await hasCopy())) {
      await directory.setFlag(LOSS_FLAG, true);
      const wasLocked = !(await directory.hasFlag(LOCK_OFF_FLAG));
      if (diary.isNew && wasLocked) await diary.updateSettings({ lockOn: true });
    }
    return dayCount === 0 && directory.hasFlag(LOSS_FLAG);
  }

  async function findOffer() {
    const recovery = await findRecovery();
    if (!recovery) return null;
    return {
      dayCount: recovery.days.length,
      latestDays: recovery.days.slice(-PREVIEW_DAY_COUNT),
      savedOn: await directory.getSavedDate(COPY_FILE)
    };
  }

  async function recoverDays(options) {
    const recovery = await findRecovery();
    if (!recovery) return 0;
    await diary.putDays(toDiaryContents(recovery.days), {
      ...options,
      repairsDamage: true,
      getChanges: ({ dayCount }) => ({
        settings: dayCount === 0 ? recovery.copy.settings : {},
        // The cloud file may be newer than the copy, so the next backup must compare with it.
        deviceState: DEFAULT_DEVICE_STATE
      })
    });
    await directory.setFlag(LOSS_FLAG, false);
    return recovery.days.length;
  }

  async function discardLostDays() {
    await directory.removeFile(COPY_FILE);
    await directory.setFlag(LOSS_FLAG, false);
    await diary.updateState(() => ({ deviceState: DEFAULT_DEVICE_STATE }));
    await diary.acceptLostDays();
    lastAttemptDate = null;
  }

  async function saveUndoSnapshot(options) {
    try {
      const snapshot = await exportNow(options);
      // A restore, a merge or an undo can remove the damage, which is the only trace of a loss.
      if (await findRecovery()) await directory.setFlag(LOSS_FLAG, true);
      // The earlier undo point must not outlive its snapshot.
      await diary.updateState(() => ({ deviceState: { undoPoint: null } }));
      await directory.replaceFile(UNDO_FILE, getToday(clock), snapshot.chunks);
      snapshotRevision = snapshot.revision;
      await replaceCopy(snapshot);
      return true;
    } catch (error) {
      if (isAbortError(error)) throw error;
      // An unreadable diary or a full disk must not block the restore that repairs it.
      return false;
    }
  }

  async function removeAllFiles() {
    await directory.removeAll();
    lastAttemptDate = null;
  }

  return {
    /**
     * Runs before the first screen, and resolves to whether the diary is unexpectedly empty. After
     * a wipe, it turns the lock on again if that was on.
     */
    detectLoss: () => enqueue(detectLoss),

    saveLockState: () => enqueue(saveLockState),

    refreshIfDue: () => enqueue(refreshIfDue),

    /** Resolves to `{ dayCount, latestDays, savedOn }` if the copy can return any days, or to null. */
    findOffer: () => enqueue(findOffer),

    /** Adds the offered days to the diary and resolves to their number. Accepts `onProgress`. */
    recoverDays: (options) => enqueue(recoverDays, options),

    /** Gives up the days that the diary has lost, so that the copy is refreshed again. */
    discardLostDays: () => enqueue(discardLostDays),

    /**
     * Refreshes the copy and saves the diary for readUndoContents. Accepts `onProgress` and
     * `signal`. Resolves to whether it succeeded.
     */
    saveUndoSnapshot: (options) => enqueue(saveUndoSnapshot, options),

    /** Resolves to the last snapshot as a parsed backup file, or to null. */
    readUndoContents: () => enqueue(directory.readFile, UNDO_FILE),

    remove: () => enqueue(removeAllFiles)
  };
}
