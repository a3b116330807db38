import { useLingui } from "@lingui/react";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useDateFormat } from "../../contexts/CalendarContext";
import { useDiaryStore } from "../../contexts/StorageContext";
import { readBookContents } from "../../utils/book/bookContents";
import { layOutCover } from "../../utils/book/coverPage";
import { layOutInnerPages } from "../../utils/book/innerPages";
import { DIARY_KEY } from "../diary/queryKeys";
import { createBookContext } from "./bookContext";

// A save does not refresh these queries, so their results must not outlive the screen.
const UNCACHED = { gcTime: 0 };

/** Reads and lays out the book of `period`. `contents` and `pages` are undefined until ready. */
export default function useBook({ period, title, includesNotes }) {
  const { i18n } = useLingui();
  const dateFormat = useDateFormat();
  const diary = useDiaryStore();
  const context = useMemo(() => createBookContext(i18n, dateFormat), [i18n, dateFormat]);

  const contentsQuery = useQuery({
    queryKey: [...DIARY_KEY, "book", period],
    queryFn: ({ signal }) => {
      const source = { months: diary.getState().months, readFullMonth: diary.readFullMonth };
      return readBookContents(period, source, { signal });
    },
    ...UNCACHED
  });
  const contents = contentsQuery.data;

  const layoutQuery = useQuery({
    queryKey: [
      "bookPages",
      period,
      contentsQuery.dataUpdatedAt,
      dateFormat.languageTag,
      includesNotes
    ],
    queryFn: ({ signal }) => layOutInnerPages(contents, context, { includesNotes, signal }),
    enabled: contents?.days.length > 0,
    ...UNCACHED
  });
  const innerPages = layoutQuery.data;

  // Typing a title lays out only the cover again.
  const pages = useMemo(
    () => innerPages && [layOutCover(contents, title, context), ...innerPages],
    [contents, context, innerPages, title]
  );
  const isDamaged = contents?.damagedMonths.length > 0;
  return {
    contents,
    pages,
    damageMessage: isDamaged ? context.messages.describeDamage(contents.damagedMonths) : null,
    error: contentsQuery.error ?? layoutQuery.error,
    refetch: contentsQuery.refetch
  };
}
