// These functions run in the page, so each one is self-contained.

/** Returns the controls that are smaller than `minSize` in either dimension. */
export function findSmallControls(minSize: number) {
  const controls = document.querySelectorAll(
    "button, input, [role=button], [role=radio], [role=switch]",
  );
  return [...controls]
    .filter((control) => control.checkVisibility() && !control.closest("[aria-hidden=true]"))
    .map((control) => ({
      name: control.ariaLabel ?? control.textContent,
      rect: control.getBoundingClientRect(),
    }))
    .filter(({ rect }) => Math.round(Math.min(rect.width, rect.height)) < minSize)
    .map(({ name, rect }) => `${name}: ${Math.round(rect.width)} x ${Math.round(rect.height)}`);
}

/**
 * Scales all text by `fontScale` and returns the texts that then leave one of their boxes. Scaled
 * text is checked vertically only, because the browser lacks the phone's scale-aware layouts.
 */
export function findOverflowingTexts(fontScale: number) {
  const tolerancePx = 2;
  const texts = [...document.querySelectorAll<HTMLElement>("[dir=auto]:not(input)")].filter(
    (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"),
  );
  const originalStyles = texts.map((element) => element.style.cssText);
  for (const element of texts) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${Number.parseFloat(fontSize) * fontScale}px`;
    if (lineHeight !== "normal")
      element.style.lineHeight = `${Number.parseFloat(lineHeight) * fontScale}px`;
  }

  function isOverflowing(element: HTMLElement) {
    if (fontScale === 1 && element.scrollWidth > element.clientWidth + tolerancePx) return true;
    const text = element.getBoundingClientRect();
    const range = document.createRange();
    range.selectNodeContents(element);
    const glyphs = range.getBoundingClientRect();
    for (let box = element.parentElement; box; box = box.parentElement) {
      if (getComputedStyle(box).overflowY === "auto") return false;
      // An axis label is centred on its tick, so only the card around it has to contain it.
      const isTransparent = getComputedStyle(box).backgroundColor === "rgba(0, 0, 0, 0)";
      if (isTransparent && getComputedStyle(element).position === "absolute") continue;
      if (getComputedStyle(box).display === "contents") continue;
      const { top, bottom, right } = box.getBoundingClientRect();
      if (text.top < top - tolerancePx || text.bottom > bottom + tolerancePx) return true;
      if (fontScale === 1 && !isTransparent && glyphs.right > right + tolerancePx) return true;
    }
    return false;
  }

  const overflowingTexts = texts.filter(isOverflowing).map((element) => element.textContent);
  for (const [index, element] of texts.entries()) element.style.cssText = originalStyles[index];
  return overflowingTexts;
}
