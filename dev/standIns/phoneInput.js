const DRAG_DISTANCE = 14;

/** On a phone, a pan cancels the press under it. A browser still sends a click after a drag. */
export function cancelClicksAfterDrag() {
  let startX = 0;
  document.addEventListener("pointerdown", (event) => (startX = event.clientX), { capture: true });
  document.addEventListener(
    "click",
    (event) => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - startX) > DRAG_DISTANCE)
        event.stopPropagation();
    },
    { capture: true }
  );
}

function addStyleSheet(textContent) {
  document.head.append(Object.assign(document.createElement("style"), { textContent }));
}

/** A phone draws no focus ring around a text field. */
export function hideFieldOutlines() {
  addStyleSheet("input, textarea { outline: none }");
}

/** Stands in for AppText's lineBreakStrategyIOS and textBreakStrategy, which a browser ignores. */
export function applyLineBreakStrategy() {
  addStyleSheet('[style*="text-align: center"] { text-wrap-style: balance }');
  if (navigator.language.startsWith("ko")) addStyleSheet("body { word-break: keep-all }");
}

/** On a phone, a multiline field grows with its text. */
export function growMultilineFields() {
  addStyleSheet("textarea { field-sizing: content }");
}
