// The height of the iOS keyboard with its suggestion bar, on a small and on a current iPhone.
const getKeyboardHeight = () => (window.innerHeight < 700 ? 260 : 336);

/**
 * Has the `isVisible` and `addListener` of React Native's Keyboard. While a field has focus, a grey
 * panel takes the keyboard's room from the app.
 */
export function createBrowserKeyboard() {
  const events = new EventTarget();
  const panel = document.body.appendChild(document.createElement("div"));
  panel.dataset.testid = "keyboard";
  panel.style.cssText = `position: fixed; inset: auto 0 0; height: ${getKeyboardHeight()}px; background: #CFD3D9`;
  panel.hidden = true;

  function setVisible(isVisible) {
    panel.hidden = !isVisible;
    document.getElementById("root").style.height = isVisible
      ? `calc(100% - ${panel.style.height})`
      : "";
    events.dispatchEvent(new Event(isVisible ? "keyboardDidShow" : "keyboardDidHide"));
  }

  const isField = (element) => Boolean(element?.matches("input, textarea"));
  const followFocus = () => setTimeout(() => setVisible(isField(document.activeElement)));
  document.addEventListener("focusin", followFocus);
  document.addEventListener("focusout", followFocus);
  // On a phone, a tap on a button leaves the focus in the field.
  document.addEventListener(
    "mousedown",
    (event) => isField(event.target) || event.preventDefault()
  );

  return {
    isVisible: () => !panel.hidden,
    addListener(eventName, listener) {
      events.addEventListener(eventName, listener);
      return { remove: () => events.removeEventListener(eventName, listener) };
    }
  };
}
