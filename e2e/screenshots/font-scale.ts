/**
 * Runs in the page. Enlarges text as a phone's font size setting does, and returns the animations that hold the sizes.
 * react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from React's tree.
 */
function scaleFonts(fontScale) {
  function getTextScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function getScaledMetrics(element) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getTextScale(element);
    return {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
    };
  }

  function isTextElement(element) {
    const hasText = [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
    return hasText || element.matches('input, textarea');
  }

  // Measure every element before changing any, because nested text inherits its size.
  const elements = [...document.body.querySelectorAll('*')].filter(isTextElement);
  const metrics = elements.map(getScaledMetrics);
  return elements.map((element, index) => element.animate(metrics[index], { fill: 'forwards' }));
}

/** Runs `action` while the text on the page is enlarged by `fontScale`. */
export async function runWithFontScale(page, fontScale, action) {
  const animations = await page.evaluateHandle(scaleFonts, fontScale);
  await action();
  await animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}
