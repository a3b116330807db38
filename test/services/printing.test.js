import { mockExpoModule } from "./support/mockExpoModule";
import { mockFileSystem } from "./support/mockFileSystem";
import { mockSharing } from "./support/mockSharing";
import { startProcess } from "./support/startProcess";

const PAPER_SIZE = { width: 420, height: 595 };
const SHARED_URI = "file:///cache/shared/Book.pdf";

function startPrinting(os) {
  jest.useFakeTimers();
  const printToFileAsync = jest.fn(async ({ html }) => ({
    uri: fileSystem.addFile("file:///cache/Print/1.pdf", html)
  }));
  mockExpoModule("ExpoPrint", { printToFileAsync });
  startProcess(os);
  const fileSystem = mockFileSystem();
  const sharedFiles = mockSharing(fileSystem);
  const { printing } = require("../../services/printing");
  const shareBook = async () =>
    printing.sharePdf(await printing.createPdf("<p>", PAPER_SIZE), "Book.pdf");
  const listFileUris = () => [...fileSystem.files.keys()];
  return { printing, printToFileAsync, fileSystem, sharedFiles, shareBook, listFileUris };
}

test("prints at the paper size, whatever the system's text size", async () => {
  const { printing, printToFileAsync } = startPrinting("android");
  await printing.createPdf("<p>", PAPER_SIZE);
  expect(printToFileAsync).toHaveBeenCalledWith({ html: "<p>", ...PAPER_SIZE, textZoom: 100 });
});

test("iOS deletes the PDF when the share sheet closes", async () => {
  const { shareBook, sharedFiles, listFileUris } = startPrinting("ios");
  await shareBook();
  expect(sharedFiles).toEqual([{ uri: SHARED_URI, mimeType: "application/pdf" }]);
  expect(listFileUris()).toEqual([]);
});

test("Android deletes the PDF once the receiving app has had time to read it", async () => {
  const { shareBook, listFileUris } = startPrinting("android");
  await shareBook();
  expect(listFileUris()).toEqual([SHARED_URI]);
  jest.advanceTimersByTime(10 * 60 * 1000);
  expect(listFileUris()).toEqual([]);
});

test("a PDF that cannot be shared is deleted", async () => {
  const { shareBook, listFileUris } = startPrinting("android");
  jest.spyOn(require("expo-sharing"), "shareAsync").mockRejectedValue(new Error("No activity"));
  await expect(shareBook()).rejects.toThrow("No activity");
  expect(listFileUris()).toEqual([]);
});

test("deletePdf removes a PDF that was not shared", async () => {
  const { printing, listFileUris } = startPrinting("ios");
  printing.deletePdf(await printing.createPdf("<p>", PAPER_SIZE));
  expect(listFileUris()).toEqual([]);
});

test("Android refuses more HTML than its WebView loads", async () => {
  const { printing } = startPrinting("android");
  await expect(printing.createPdf("x".repeat(16e6), PAPER_SIZE)).rejects.toMatchObject({
    code: "tooLarge"
  });
});

test("a result without a file is a failure", async () => {
  const { printing, printToFileAsync } = startPrinting("ios");
  printToFileAsync.mockResolvedValue({});
  await expect(printing.createPdf("<p>", PAPER_SIZE)).rejects.toThrow("no uri");
});

test("reads a bundled font from its downloaded file", async () => {
  const { printing, fileSystem } = startPrinting("android");
  const localUri = fileSystem.addFile("file:///cache/ExponentAsset-1.ttf", [0, 1, 0, 0]);
  const asset = { downloadAsync: async () => ({ localUri }) };
  jest.spyOn(require("expo-asset").Asset, "fromModule").mockReturnValue(asset);
  expect([...(await printing.readFont(1))]).toEqual([0, 1, 0, 0]);
});
