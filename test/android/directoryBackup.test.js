import { screen } from "@testing-library/react-native";
import { launchOnPhone, phone, restartOnPhone } from "../integration/support/phone";
import { pressControl } from "../support/appDriver";
import { pressAndWait, toggleBackup } from "../support/backupDriver";
import { createEntries } from "../support/backupFixtures";

const CLOUD_DIRECTORY = "content://com.example.cloud.documents/tree/acc%3D1%3Bdoc%3D0/";
const LOCAL_DIRECTORY = "content://com.android.externalstorage.documents/tree/primary%3ADocuments/";

async function enableBackup(directoryUri) {
  phone.fileSystem.addDirectory(directoryUri);
  phone.fileSystem.pickDirectory.mockResolvedValue(directoryUri);
  await launchOnPhone({
    url: "/settings/data",
    diary: { entries: createEntries("2026-10-01", 3) }
  });
  await toggleBackup();
}

test("a shorter diary leaves one whole file with a provider that does not truncate", async () => {
  await enableBackup(CLOUD_DIRECTORY);
  await restartOnPhone({ url: "/day/2026-10-01", time: "2026-10-22T20:20" });
  await pressControl("Delete");
  await pressControl("Delete day");
  await restartOnPhone({ url: "/settings/data", time: "2026-10-22T20:25" });

  await pressAndWait("Back up now");

  const documents = [...phone.fileSystem.files.values()].filter(
    ({ directoryUri }) => directoryUri === CLOUD_DIRECTORY
  );
  expect(documents.map(({ bytes }) => JSON.parse(bytes).entries.length)).toEqual([2]);
});

test("a directory on the phone is not called a cloud backup", async () => {
  await enableBackup(LOCAL_DIRECTORY);
  expect(screen.getByText(/On this phone only/)).toBeOnTheScreen();
});
