import { launchApp } from "../../support/appDriver";
import { seedDiary } from "../../support/diaryFixtures";
import { createTestServices } from "../../support/testServices";
import { DIARY_SIZES, LAUNCH_TIME, generateDiary } from "./generateDiary";

/** Resolves to the fake store's counts during `operation`, and the `sketchIds` that it read. */
export async function recordTraffic(keyValueStore, operation) {
  const sketchIds = [];
  keyValueStore.counts = { keysRead: 0, bytesRead: 0, keysWritten: 0, bytesWritten: 0 };
  keyValueStore.interceptStep = ({ type, key }) => {
    const sketchId = key?.split(":sketch:")[1];
    if (type === "read" && sketchId) sketchIds.push(sketchId);
  };
  await operation();
  keyValueStore.recover();
  return { ...keyValueStore.counts, sketchIds };
}

/** Starts the app on the generated diary `diaryName`, a key of DIARY_SIZES. */
export async function launchDiary(diaryName) {
  const services = createTestServices();
  const { keyValueStore } = services;
  const diary = generateDiary(DIARY_SIZES[diaryName]);
  await seedDiary(keyValueStore, diary);
  const launchTraffic = await recordTraffic(keyValueStore, () =>
    launchApp({ services, time: LAUNCH_TIME })
  );
  return { diary, keyValueStore, launchTraffic };
}
