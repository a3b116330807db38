import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { createUnsavedSketch } from "../../utils/editor/draft";
import { findExactMatches } from "../../utils/search/searchLibrary";
import { libraryItems, toLibrarySketch } from "../../utils/sketch/library";
import { requestWordSketch } from "./requestWordSketch";

function findLibraryCandidate(word) {
  const [item] = word === "" ? [] : findExactMatches(word, libraryItems);
  if (!item) return null;
  const sketch = toLibrarySketch(item);
  return { sketch, selection: { type: "existing", sketchId: sketch.id } };
}

/**
 * Finds a sketch for the normalized `word`. `candidate` is `{ sketch, selection }`: an exact library
 * match at once, then each result of `requestNextVariant`.
 */
export default function useWordSketch(word) {
  const { sketchService } = useServices();
  const libraryCandidate = useMemo(() => findLibraryCandidate(word), [word]);

  async function requestCandidate({ pageParam: variant, signal }) {
    const { svgPath } = await requestWordSketch(sketchService, { word, variant, signal });
    const selection = { type: "generated", word, svgPath };
    return { sketch: createUnsavedSketch(selection), selection };
  }

  const { data, error, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ["wordSketch", word],
    queryFn: requestCandidate,
    // The library drawing counts as variant 0.
    initialPageParam: libraryCandidate ? 1 : 0,
    getNextPageParam: (_lastCandidate, _candidates, lastVariant) => lastVariant + 1,
    // The word leaves the phone only on a tap.
    enabled: false,
    gcTime: 0
  });

  return {
    candidate: data?.pages.at(-1) ?? libraryCandidate,
    errorCode: isFetching ? undefined : error?.code,
    isLoading: isFetching,
    requestNextVariant: () => fetchNextPage({ cancelRefetch: false })
  };
}
