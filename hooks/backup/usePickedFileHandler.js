import { useEffect, useEffectEvent } from "react";
import { usePickedFile } from "../../contexts/PickedFileContext";

/**
 * Calls `handleFile` with each ReadableFile picked for `purpose`, and closes the file when its
 * promise settles. A dialog that the lock unmounts never resolves, so the file is then still held,
 * and is handled again after the unlock.
 */
export default function usePickedFileHandler(purpose, handleFile) {
  const { pickedFile, releaseFile } = usePickedFile();
  const startHandler = useEffectEvent((file) => handleFile(file).finally(() => releaseFile(file)));

  useEffect(() => {
    if (pickedFile?.purpose === purpose) startHandler(pickedFile.file);
  }, [pickedFile, purpose]);
}
