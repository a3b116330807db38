import { useEffect, useMemo, useRef, useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { createUnsavedSketch } from "../../utils/editor/draft";
import { libraryItems, toLibrarySketch } from "../../utils/sketch/library";
import { requestWordSketch } from "./requestWordSketch";
import { findExactMatches } from "../../utils/search/searchLibrary";

function createLibraryOffer(word) {
  const [item] = word === "" ? [] : findExactMatches(word, libraryItems);
  if (!item) return null;
  const sketch = toLibrarySketch(item);
  return { sketch, selection: { type: "existing", sketchId: sketch.id } };
}

function createGeneratedOffer(word, svgPath) {
  const selection = { type: "generated", word, svgPath };
  return { sketch: createUnsavedSketch(selection), selection };
}

/**
 * Finds a sketch for the normalized `word`. `offer` is `{ sketch, selection }`: an exact library
 * match at once, then each result of `requestNextVariant`.
 */
export default function useWordSketch(word) {
  const { sketchService } = useServices();
  const libraryOffer = useMemo(() => createLibraryOffer(word), [word]);
  const [request, setRequest] = useState({ word });
  const abortControllerRef = useRef(null);
  if (request.word !== word) setRequest({ word });

  // A reply for an earlier word, or after the tab has closed, is ignored.
  useEffect(
    () => () => {
      abortControllerRef.current?.abort();
      abortControllerRef.current = null;
    },
    [word]
  );

  const offer = request.offer ?? libraryOffer;

  async function requestNextVariant() {
    if (abortControllerRef.current) return;
    // The library drawing counts as variant 0.
    const variant = request.nextVariant ?? (libraryOffer ? 1 : 0);
    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    setRequest({ ...request, isLoading: true, error: null });

    const { svgPath, error } = await requestWordSketch(
      sketchService,
      { word, variant },
      abortController
    );
    if (abortControllerRef.current !== abortController) return;
    abortControllerRef.current = null;
    setRequest(
      error
        ? { ...request, error }
        : { word, offer: createGeneratedOffer(word, svgPath), nextVariant: variant + 1 }
    );
  }

  return { offer, error: request.error, isLoading: request.isLoading, requestNextVariant };
}
