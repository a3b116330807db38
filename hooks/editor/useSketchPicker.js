import { useCallback, useState } from "react";
import { Keyboard } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { sharesSketchParts } from "../../utils/editor/draft";
import { DEFAULT_TOOL } from "../../utils/editor/tools";
import { normalizeWord } from "../../utils/text/entryText";
import useIsOnline from "../common/useIsOnline";
import useLanguage from "../language/useLanguage";
import useWordSketch from "./useWordSketch";

/** The state of the three tabs that outlasts a change of tab. Takes useEditorState's values. */
export default function useSketchPicker({ draft, dispatch, sketch, drawnSketch }) {
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const language = useLanguage();
  const [tab, setTab] = useState(draft.isDrawingSelected ? "draw" : "library");
  const [tool, setTool] = useState(DEFAULT_TOOL);
  const [isDrawingFinished, setIsDrawingFinished] = useState(false);
  const wordSketch = useWordSketch();
  const { cancelRequest } = wordSketch;

  // A late reply to a "Sketch it" tile must not replace what the user has chosen or drawn since.
  const changeSketch = useCallback(
    (action) => {
      cancelRequest();
      dispatch(action);
    },
    [cancelRequest, dispatch]
  );

  const selectSketch = useCallback(
    (selectedSketch) => {
      haptics.playSelection();
      changeSketch({ type: "select", sketch: selectedSketch });
    },
    [haptics, changeSketch]
  );

  const changeTab = useCallback((newTab) => {
    if (newTab === "draw") Keyboard.dismiss();
    setIsDrawingFinished(false);
    setTab(newTab);
  }, []);

  /** Selects the sketch of `{ word, language }` when it arrives. The Word tab explains a failure. */
  function sketchWord(request) {
    wordSketch.requestWord(request, {
      onSketch: selectSketch,
      onError: () => setTab((currentTab) => (currentTab === "library" ? "word" : currentTab))
    });
  }

  /** Sketches a search's `query` in the Word tab. Offline, it only enters the query there. */
  function sketchQuery(query) {
    changeTab("word");
    if (isOnline) sketchWord({ word: normalizeWord(query), language });
    else wordSketch.changeInput(query);
  }

  function drawOnSketch(baseSketch) {
    changeSketch({ type: "drawOn", sketch: baseSketch });
    changeTab("draw");
  }

  function finishDrawing() {
    haptics.playSelection();
    changeSketch({ type: "change", changes: { isDrawingSelected: true } });
    setIsDrawingFinished(true);
  }

  const shownSketch = { word: wordSketch.preview, draw: drawnSketch }[tab];
  return {
    tab,
    tool,
    wordSketch,
    isDrawingFinished,
    // What the open tab shows large, if that is not the day's sketch.
    unusedSketch: shownSketch && !sharesSketchParts(shownSketch, sketch) ? shownSketch : null,
    changeTab,
    changeTool: (changes) => setTool({ ...tool, ...changes }),
    changeSketch,
    selectSketch,
    sketchWord,
    sketchQuery,
    drawOnSketch,
    finishDrawing
  };
}
