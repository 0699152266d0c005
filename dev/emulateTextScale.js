import { Dimensions } from 'react-native';

function findTextProps(element) {
  const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
  let fiber = element[fiberKey];
  while (fiber && fiber.type?.displayName !== 'Text') {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps ?? {};
}

/** Approximates the phone's text size setting, which react-native-web ignores. */
export function emulateTextScale(fontScale) {
  const scaledElements = new WeakSet();

  function scaleElement(element) {
    const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = findTextProps(element);
    if (allowFontScaling && !scaledElements.has(element)) {
      const scale = Math.min(fontScale, maxFontSizeMultiplier);
      const { fontSize, lineHeight } = window.getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      scaledElements.add(element);
    }
  }

  Dimensions.get('window').fontScale = fontScale;
  new window.MutationObserver(() =>
    document.querySelectorAll('[dir="auto"]:not(input)').forEach(scaleElement),
  ).observe(document.body, { childList: true, subtree: true });
}
