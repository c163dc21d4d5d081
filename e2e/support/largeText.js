const SCALE = 2;

/** Scales what a phone scales: the size and line height of texts and inputs, but not icons. */
function enlarge(scale) {
  const sized = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')]
    .map((element) => ({ element, style: getComputedStyle(element) }))
    .filter(({ style }) => !style.fontFamily.includes('Icons'))
    .map(({ element, style: { fontSize, lineHeight } }) => {
      const most = element.closest('[data-max-scale]')?.dataset.maxScale ?? scale;
      const grow = (size) => size.replace(/[\d.]+/, (px) => px * Math.min(scale, most));
      return { element, sizes: { fontSize: grow(fontSize), lineHeight: grow(lineHeight) } };
    });
  // An animation overrides the styles that React keeps, and leaves no trace when it is cancelled.
  return sized.map(({ element, sizes }) => element.animate(sizes, { fill: 'forwards' }));
}

/** Runs `look` while the page stands as on a phone that is set to 200% text size. */
export async function withLargeText(page, look) {
  const animations = await page.evaluateHandle(enlarge, SCALE);
  await look();
  await animations.evaluate((all) => all.forEach((animation) => animation.cancel()));
}
