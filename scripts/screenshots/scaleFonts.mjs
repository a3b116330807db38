/**
 * Runs in the page. react-native-web has no system font scale, so this applies `fontScale` as a
 * phone does: to each text, limited by its allowFontScaling and maxFontSizeMultiplier props, and
 * shrunk again until it fits if it has a minimumFontScale.
 */
export function scaleFonts(fontScale) {
  function findTextProps(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber"))]?.return;
    while (fiber && typeof fiber.type !== "string") {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps;
      fiber = fiber.return;
    }
    return null;
  }

  const texts = [...document.querySelectorAll("div, h1, input, textarea")]
    .map((element) => ({ element, props: findTextProps(element) }))
    .filter(({ props }) => props && props.allowFontScaling !== false);

  for (const { element, props } of texts) {
    const scale = Math.min(fontScale, props.maxFontSizeMultiplier);
    const { fontSize, lineHeight, height } = getComputedStyle(element);
    Object.assign(element.style, {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: `${parseFloat(lineHeight) * scale}px`,
      // LineCard sizes its field from the window's fontScale, which is always 1 in a browser.
      height:
        element.tagName === "TEXTAREA" ? `${parseFloat(height) * scale}px` : element.style.height
    });
  }
  for (const { element } of texts.filter(({ props }) => props.minimumFontScale)) {
    while (element.scrollWidth > element.clientWidth && parseFloat(element.style.fontSize) > 8) {
      element.style.fontSize = `${parseFloat(element.style.fontSize) - 0.5}px`;
    }
  }
}
