import { useLingui } from "@lingui/react/macro";
import { useEffect } from "react";
import { MAX_STROKE_COUNT } from "../../constants/limits";
import { useOverlay } from "../../contexts/OverlayContext";

/** Shows a toast for each new `toolError` of the editor's state. */
export default function useToolErrorToast(toolError) {
  const { t } = useLingui();
  const { showToast } = useOverlay();
  const message = {
    stroke_limit: t`A drawing can have up to ${MAX_STROKE_COUNT} strokes`,
    fill_limit: t`This drawing has no room for more colour`,
    not_enclosed: t`Tap inside a closed shape to colour it`
  }[toolError?.code];

  useEffect(() => {
    if (toolError) showToast(message);
  }, [toolError, message, showToast]);
}
