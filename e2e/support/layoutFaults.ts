import { ALWAYS_IN_VIEW } from '../../test/support/tour';

/** Runs in the page: lists what is clipped, broken, overlapping, out of view or too small. */
function faultsInPage([family, alwaysInView]) {
  const faults = new Set();
  const scope = document.querySelector('[aria-modal]') ?? document.body;
  const inView = (node) =>
    node.checkVisibility() && !node.closest('[data-testid=announcer], noscript');
  const scrollsAcross = (node) => getComputedStyle(node).overflowX === 'auto';
  const linesOf = (node, start, end) => {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter((box) => box.width > 0);
  };

  /** A word must lie inside every box that is drawn or clips around it. */
  function spills(box, element) {
    let scrolled = false;
    for (let node = element; node && !scrollsAcross(node); node = node.parentElement) {
      const { overflowX, overflowY, backgroundColor } = getComputedStyle(node);
      if (overflowX === 'visible' && backgroundColor === 'rgba(0, 0, 0, 0)') continue;
      scrolled ||= overflowY === 'auto' || node.role === 'slider';
      const edge = node.getBoundingClientRect();
      if (box.left < edge.left - 1 || box.right > edge.right + 1) return true;
      if (!scrolled && (box.top < edge.top - 1 || box.bottom > edge.bottom + 1)) return true;
    }
    return false;
  }

  const layerOf = (node) =>
    !node || getComputedStyle(node).overflow !== 'visible' ? node : layerOf(node.parentElement);

  const words = [];
  const walker = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (!inView(element)) continue;
    const { fontFamily, fontSize } = getComputedStyle(element);
    for (const { 0: word, index } of node.data.matchAll(/[^\s\u00ad-]+/g)) {
      const lines = linesOf(
        node,
        index + Number(node.data[index - 1] === '\u00ad'),
        index + word.length
      );
      if (lines.length === 0) continue;
      // The height of the letters themselves, without the font's empty margins.
      const { left, right, top, height } = lines[0];
      const reach = parseFloat(fontSize) * 0.4;
      const box = { left, right, top: top + height / 2 - reach, bottom: top + height / 2 + reach };
      if (lines.at(-1).top > top + reach) faults.add(`broken word: ${word}`);
      if (spills(box, element)) faults.add(`clipped: ${word}`);
      if (!fontFamily.startsWith(family)) faults.add(`wrong font: ${word}`);
      if (element.closest('[data-testid^=picture-]') && parseFloat(fontSize) < 14)
        faults.add(`small label: ${word}`);
      words.push({ ...box, word, node, layer: layerOf(element) });
    }
  }
  words.forEach((a, at) => {
    for (const b of words.slice(at + 1)) {
      const crosses =
        a.left < b.right - 1 && b.left < a.right - 1 && a.top < b.bottom && b.top < a.bottom;
      if (crosses && a.node !== b.node && a.layer === b.layer)
        faults.add(`overlap: ${a.word} and ${b.word}`);
    }
  });

  for (const target of [
    ...scope.querySelectorAll(
      'button, input, [role=radio], [role=tab], [role=switch], [role=slider]'
    ),
  ].filter(inView)) {
    const inDigitRow =
      /^(key|pad)-\d$/.test(target.dataset.testid) && target.parentElement.children.length === 10;
    const leastWidth = /^day-\d+$/.test(target.dataset.testid) ? 41 : 48;
    if (target.offsetHeight < 48 || (target.offsetWidth < leastWidth && !inDigitRow))
      faults.add(`small target: ${target.ariaLabel}`);
    if (target.tagName === 'INPUT' && target.scrollWidth > target.clientWidth + 1)
      faults.add(`clipped entry: ${target.value}`);
    if (spills(target.getBoundingClientRect(), target))
      faults.add(`clipped target: ${target.ariaLabel}`);
  }
  const cues = [...scope.querySelectorAll('[data-testid=scroll-cue]')].filter(inView);
  for (const part of scope.querySelectorAll('[data-testid]')) {
    if (!alwaysInView.test(part.dataset.testid) || !inView(part)) continue;
    const { top, bottom } = part.getBoundingClientRect();
    let hidden = cues
      .map((cue) => cue.getBoundingClientRect())
      .some((cue) => cue.top < bottom - 1 && cue.bottom > top + 1);
    for (let layer = layerOf(part); layer; layer = layerOf(layer.parentElement)) {
      const edge = layer.getBoundingClientRect();
      hidden ||= top < edge.top - 1 || bottom > edge.bottom + 1;
    }
    if (hidden) faults.add(`out of view: ${part.dataset.testid}`);
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.add('the page scrolls sideways');
  return [...faults];
}

/** A browser reports a view's new size a frame late, so a fault counts only if it lasts. */
export async function layoutFaults(page, family) {
  const look = () => page.evaluate(faultsInPage, [family, ALWAYS_IN_VIEW]);
  if ((await look()).length === 0) return [];
  await page.waitForTimeout(500);
  return look();
}
