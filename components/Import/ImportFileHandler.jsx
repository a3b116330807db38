import { usePickedFile } from "../../contexts/PickedFileContext";

/** Always mounted, so it loads the flow, and with it the parsers, only once a file is picked. */
export default function ImportFileHandler() {
  const { pickedFile } = usePickedFile();
  if (pickedFile?.purpose !== "import") return null;
  const { default: ImportFlow } = require("./ImportFlow");
  return <ImportFlow />;
}
