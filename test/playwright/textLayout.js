/**
 * Runs in the page. Lists the visible words that break across lines, or that leave the screen or
 * their parent's box. Text that is longer than any word, such as a digest or an address, may break.
 */
export function listTextLayoutDefects() {
  const WORD_PATTERN = /[^\s/–-]+/g;
  const MAX_WORD_LENGTH = 20;
  const TOLERANCE = 1;

  function isInHorizontalScrollView(element) {
    if (element === null) return false;
    const { overflowX, overflowY } = getComputedStyle(element);
    return (
      (overflowX === 'auto' && overflowY === 'hidden') ||
      isInHorizontalScrollView(element.parentElement)
    );
  }

  function describeDefect(element, word, rects) {
    const block = element.closest('div');
    const isSingleLine = getComputedStyle(block).whiteSpace === 'nowrap';
    if (isSingleLine || isInHorizontalScrollView(element)) return null;

    const breaks = rects.some((rect) => rect.top !== rects[0].top);
    if (breaks && word.length <= MAX_WORD_LENGTH) return 'breaks across lines';

    const parentRect = block.parentElement.getBoundingClientRect();
    const left = Math.max(parentRect.left, 0) - TOLERANCE;
    const right = Math.min(parentRect.right, innerWidth) + TOLERANCE;
    return rects.some((rect) => rect.left < left || rect.right > right) ? 'overflows' : null;
  }

  const defects = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!node.parentElement.closest('div') || !node.parentElement.checkVisibility()) continue;

    for (const { 0: word, index } of node.data.matchAll(WORD_PATTERN)) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rects = [...range.getClientRects()].filter((rect) => rect.width > 0);
      const defect = describeDefect(node.parentElement, word, rects);
      if (defect) defects.push(`"${word}" ${defect}`);
    }
  }
  return defects;
}
