interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
}

/**
 * Runs in the browser, and can be repeated. It scales each text as a phone would, up to the
 * `maxFontSizeMultiplier` of its `Text`. react-native-web drops that prop, so it is read from
 * React's tree.
 */
export function enlargeText(fontScale: number): void {
  function getScale(element: HTMLElement): number {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber = entry?.[1] as Fiber | null | undefined; fiber; fiber = fiber.return) {
      const { maxFontSizeMultiplier, allowFontScaling } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  document.querySelector('#enlarged-text')?.remove();
  const selector = ':is([class*="css-text"], input, textarea):not(.fake-map *)';
  const rules = [...document.querySelectorAll<HTMLElement>(selector)].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getScale(element);
    element.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  const styleSheet = document.createElement('style');
  styleSheet.id = 'enlarged-text';
  styleSheet.textContent = rules.join('');
  document.head.append(styleSheet);
}
