import { useEffect } from "react";
import { useServices } from "../../contexts/ServicesContext";

/** Removes the exports and cloud copies of earlier runs, which hold days deleted since. */
export default function useTemporaryFileCleanup() {
  const { backupFiles } = useServices();
  useEffect(() => {
    backupFiles
      .clearTemporaryFiles()
      .catch((error) => console.warn("clearTemporaryFiles failed", error));
  }, [backupFiles]);
}
