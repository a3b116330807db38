import RestoreFileHandler from "../Backup/RestoreFileHandler";
import ImportFileHandler from "../Import/ImportFileHandler";

/** The flows that start from a picked file, whichever screen is open. */
export default function PickedFileHandlers() {
  return (
    <>
      <RestoreFileHandler />
      <ImportFileHandler />
    </>
  );
}
