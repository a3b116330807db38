import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { useLingui } from "@lingui/react/macro";
import { useEffect, useRef } from "react";
import { useDateFormat } from "../../contexts/CalendarContext";
import { useOverlay } from "../../contexts/OverlayContext";
import { useServices } from "../../contexts/ServicesContext";
import { getBookName, writeBookHtml } from "../../utils/book/htmlWriter";
import { rejectOnAbort, throwIfAborted } from "../../utils/common/abort";
import { scaleProgress } from "../../utils/common/scaleProgress";
import useCancellableProgress from "../backup/useCancellableProgress";
import useExclusiveAction from "../common/useExclusiveAction";
import { HANDWRITING_FONT_SOURCES } from "../language/handwritingFontSources";

const FONT_SOURCES = { ...HANDWRITING_FONT_SOURCES, caption: Inter_400Regular };
// The rest of the progress bar stands for the system's printing, which reports no progress.
const HTML_PROGRESS_FRACTION = 0.8;

/** Returns a function that prints a book to a PDF and opens the share sheet. */
export default function useBookExport() {
  const { t } = useLingui();
  const { printing } = useServices();
  const { showDialog } = useOverlay();
  const { languageTag } = useDateFormat();
  const runCancellable = useCancellableProgress();
  const runAction = useExclusiveAction();
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function printBook(book, { onProgress, signal }) {
    const readFont = (font) => printing.readFont(FONT_SOURCES[font]);
    const html = await writeBookHtml(
      { ...book, languageTag, readFont },
      { onProgress: scaleProgress(onProgress, 0, HTML_PROGRESS_FRACTION), signal }
    );
    throwIfAborted(signal);
    onProgress(HTML_PROGRESS_FRACTION);
    const uri = await printing.createPdf(html, book.paperSize);
    if (!signal.aborted && isMountedRef.current) return uri;
    // Printing cannot be stopped, so a file can arrive after Cancel or after the diary has locked.
    printing.deletePdf(uri);
    return null;
  }

  async function shareBook({ period, title, ...book }) {
    const name = getBookName(period);
    const uri = await runCancellable(t`Making your book`, (taskOptions) =>
      rejectOnAbort(printBook({ ...book, title: title || name }, taskOptions), taskOptions.signal)
    );
    if (uri) await printing.sharePdf(uri, `${name}.pdf`);
  }

  function explainSizeLimit(error) {
    if (error.code !== "tooLarge") throw error;
    return showDialog({
      title: t`Too much for one book`,
      message: t`This phone can't print so much at once. Make one month at a time, or leave out the notes.`
    });
  }

  return (book) =>
    runAction(() => shareBook(book).catch(explainSizeLimit), {
      title: t`The book couldn't be made`,
      message: t`Your diary is unchanged. Check that your phone has free space and try again, or make one month at a time.`
    });
}
