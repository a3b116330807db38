import { createContext, useContext, useMemo, useState } from "react";
import { useServices } from "./ServicesContext";

const PickedFileContext = createContext(null);

/** Holds the picked file above the lock, which can engage while the system's picker is open. */
export function PickedFileProvider({ children }) {
  const { backupFiles } = useServices();
  const [pickedFile, setPickedFile] = useState(null);

  const value = useMemo(
    () => ({
      pickedFile,

      /** Opens the picker. The usePickedFileHandler of `purpose` receives the file. */
      async pickFile(purpose) {
        const file = await backupFiles.pick();
        if (file) setPickedFile({ purpose, file });
      },

      releaseFile(file) {
        setPickedFile((current) => (current?.file === file ? null : current));
        file.close();
      }
    }),
    [backupFiles, pickedFile]
  );
  return <PickedFileContext value={value}>{children}</PickedFileContext>;
}

export function usePickedFile() {
  return useContext(PickedFileContext);
}
