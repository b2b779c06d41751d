/**
 * Runs in the page. Scales text as a phone's font size setting does, since react-native-web has no such
 * setting. allowFontScaling and maxFontSizeMultiplier never reach the DOM, so they are read from React.
 */
export function emulateFontScale(fontScale) {
  const scaledElements = new WeakSet();

  function getElementScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey]?.return;
    let scale = fontScale;
    // Stops at the parent element, so only this element's own components count.
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      scale = Math.min(scale, allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? scale));
    }
    return scale;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[dir="auto"]')) {
      if (!scaledElements.has(element)) {
        scaledElements.add(element);
        const { fontSize, lineHeight } = getComputedStyle(element);
        const scale = getElementScale(element);
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight =
          lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`;
      }
    }
  }).observe(document, { childList: true, subtree: true });
}
