import { useMutation } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { findExactMatches } from "../../utils/search/searchLibrary";
import { libraryItems, toLibrarySketch } from "../../utils/sketch/library";
import { normalizeWord } from "../../utils/text/entryText";
import useLanguage from "../language/useLanguage";
import { requestWordSketch } from "./requestWordSketch";

function findLibrarySketch(word, language) {
  const [item] = word === "" ? [] : findExactMatches(word, libraryItems, language);
  return item ? toLibrarySketch(item) : null;
}

/**
 * The Word tab's field and its `preview`: an exact library match at once, then each result of
 * `requestNextVariant`. After `cancelRequest`, the reply to the current request is ignored.
 */
export default function useWordSketch() {
  const { sketchService } = useServices();
  const appLanguage = useLanguage();
  const [{ input, language }, setField] = useState({ input: "", language: appLanguage });
  const [result, setResult] = useState(null);
  const word = normalizeWord(input);
  const librarySketch = useMemo(() => findLibrarySketch(word, language), [word, language]);

  const {
    mutate,
    reset: cancelRequest,
    isPending,
    variables,
    error
  } = useMutation({
    mutationFn: (request) => requestWordSketch(sketchService, request),
    // The default mode would hold the request back while offline, and send it later.
    networkMode: "always"
  });

  function changeInput(newInput) {
    const isSameWord = normalizeWord(newInput) === word;
    setField({ input: newInput, language: isSameWord ? language : appLanguage });
    if (isSameWord) return;
    cancelRequest();
    setResult(null);
  }

  function requestNextVariant() {
    // The library drawing counts as variant 0.
    const firstVariant = librarySketch ? 1 : 0;
    const variant = result ? result.variant + 1 : firstVariant;
    mutate({ word, language, variant }, { onSuccess: setResult });
  }

  /** Enters `request.word`, a word of the line or of a search, in the field and requests its first variant. */
  function requestWord(request, { onSketch, onError }) {
    function handleResult(newResult) {
      setResult(newResult);
      onSketch(newResult.sketch);
    }
    setField({ input: request.word, language: request.language });
    setResult(null);
    mutate({ ...request, variant: 0, isFromLine: true }, { onSuccess: handleResult, onError });
  }

  return {
    input,
    word,
    preview: result?.sketch ?? librarySketch,
    isRepeat: Boolean(result?.isRepeat),
    isLoading: isPending,
    isLoadingFromLine: isPending && Boolean(variables.isFromLine),
    errorCode: error?.code,
    changeInput,
    requestNextVariant,
    requestWord,
    cancelRequest
  };
}
