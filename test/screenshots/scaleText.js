// Runs in the page. Enlarges each text as a phone would, up to its maxFontSizeMultiplier.

/** react-native-web drops this prop, so it is read from the React tree. */
function getMaxFontScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleNewTexts() {
  const fontScale = Number(localStorage.getItem('standIn/fontScale'));
  const elements = document.querySelectorAll(
    ':is([dir="auto"], [dir="auto"] span):not([data-scaled])',
  );
  const measurements = [...elements].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    element.dataset.scaled = '';
    element.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
  }
}

new MutationObserver(scaleNewTexts).observe(document, { childList: true, subtree: true });
