/**
 * Lists the page's defective texts, those outside the viewport included. It runs in the browser, so it can use nothing
 * from its module. A preview that is cut on purpose has a `numberOfLines` above 1, and is not reported.
 */
export function listTextDefects(): string[] {
  const TOLERANCE_PX = 2;
  const MAXIMUM_WORD_LENGTH = 16;

  /** Returns one rectangle per line of each word. Spaces are left out, because they may hang past the end of a line. */
  function measureWords(node: Text): { word: string; rectangles: DOMRect[] }[] {
    return [...node.data.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return { word, rectangles: [...range.getClientRects()].filter(({ width }) => width > 0) };
    });
  }

  /** An address, or a word longer than `MAXIMUM_WORD_LENGTH`, may not fit any line. */
  function isSplit({ word, rectangles }: { word: string; rectangles: DOMRect[] }): boolean {
    if (!/^[\p{L}\p{M}\d’']+[.,:?!]?$/u.test(word) || word.length > MAXIMUM_WORD_LENGTH) return false;
    const tops = rectangles.map(({ top }) => top);
    return Math.max(...tops) - Math.min(...tops) > TOLERANCE_PX;
  }

  /** Compares `lines` with the enclosing boxes, on each axis up to the first box that scrolls along it. */
  function findOverflow(lines: DOMRect[], textBox: Element): string | null {
    // A line's rectangle includes the font's padding, so half of it may lie outside a box.
    const isOutsideX = (box: DOMRect) =>
      lines.some(({ left, right }) => left < box.left - TOLERANCE_PX || right > box.right + TOLERANCE_PX);
    const isOutsideY = (box: DOMRect) =>
      lines.some(({ top, height }) => top + height * 0.3 < box.top || top + height * 0.7 > box.bottom);
    let isScrolledX = false;
    let isScrolledY = false;
    for (let element: Element | null = textBox; element; element = element.parentElement) {
      const { overflowX, overflowY, position } = getComputedStyle(element);
      isScrolledX ||= ['auto', 'scroll'].includes(overflowX);
      isScrolledY ||= ['auto', 'scroll'].includes(overflowY);
      const box = element.getBoundingClientRect();
      if (box.width === 0 || box.height === 0) continue;
      if (!isScrolledX && isOutsideX(box)) return 'overflows horizontally';
      if (!isScrolledY && isOutsideY(box)) return 'overflows vertically';
      if (position === 'absolute' && overflowX === 'visible') isScrolledY = true;
    }
    return null;
  }

  function findDefect(node: Text): string | null {
    const textBox = node.parentElement?.closest('div, h1, h2, h3, h4, h5, h6');
    if (!textBox?.checkVisibility({ opacityProperty: true }) || node.parentElement?.closest('svg, textarea'))
      return null;
    const { webkitLineClamp, textOverflow, fontFamily } = getComputedStyle(textBox);
    if (webkitLineClamp !== 'none' || /feather/i.test(fontFamily)) return null;
    if (textOverflow === 'ellipsis' && textBox.scrollWidth > textBox.clientWidth + 1) return 'ends in an ellipsis';
    const words = measureWords(node);
    const splitWord = words.find(isSplit)?.word;
    const lines = words.flatMap(({ rectangles }) => rectangles);
    return splitWord ? `wraps inside "${splitWord}"` : findOverflow(lines, textBox);
  }

  const defects = new Set<string>();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const defect = node.data.trim() && findDefect(node);
    if (defect) defects.add(`"${node.data.slice(0, 60)}" ${defect}`);
  }
  return [...defects];
}
