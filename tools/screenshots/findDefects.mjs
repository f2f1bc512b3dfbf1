/**
 * Lists what is measurably wrong with the top screen or sheet. It runs in the page, so it can use
 * nothing outside its own body.
 * @param {{mustFit: boolean}} options With `mustFit`, content that needs scrolling is a defect.
 * @returns {string[]}
 */
export const findDefects = ({ mustFit }) => {
  const MIN_TARGET_SIZE = 48;
  const CONTROL_SELECTOR =
    'input, select, textarea, [role=button], [role=radio], [role=switch], [role=tab]';
  const UNTRANSLATED_PATTERN = /\[missing |%\{|\b(undefined|null|NaN)\b|Invalid date/;
  // An email address or a very long surname may have to break anywhere.
  const WORD_PATTERN = /(?<!\S)[\p{L}\d.,]{2,18}(?!\S)/gu;

  const root = [...document.querySelectorAll('#root, [aria-modal=true]')].at(-1);
  const elements = [...root.querySelectorAll('*')].filter(
    (element) => !element.closest('[aria-hidden=true]') && element.checkVisibility(),
  );
  const controls = elements.filter((element) => element.matches(CONTROL_SELECTOR));
  const textNodes = elements
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE);

  const getName = (node) => node.ariaLabel ?? node.textContent;
  const getLineBoxes = (node, start = 0, end = node.length) => {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  };
  const isOverflowing = (element) =>
    element.scrollWidth > element.clientWidth + 1 ||
    element.scrollHeight > element.clientHeight + 1;
  const isInHorizontalList = (element) =>
    element !== root &&
    (getComputedStyle(element).overflowX === 'auto' || isInHorizontalList(element.parentElement));

  const isTooSmall = (control) => {
    const { width, height } = control.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < MIN_TARGET_SIZE;
  };
  const isOutsideViewport = (element) => {
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > window.innerWidth + 1) && !isInHorizontalList(element);
  };
  const hasSplitWord = (node) =>
    [...node.data.matchAll(WORD_PATTERN)].some(({ 0: word, index }) => {
      const boxes = getLineBoxes(node, index, index + word.length);
      return new Set(boxes.map(({ top }) => top)).size > 1;
    });
  const isTruncatedLabel = ({ data, parentElement }) =>
    parentElement.closest(CONTROL_SELECTOR)?.ariaLabel === data &&
    getComputedStyle(parentElement).textOverflow === 'ellipsis' &&
    isOverflowing(parentElement);
  const needsScrolling = (element) =>
    getComputedStyle(element).overflowY === 'auto' && isOverflowing(element);

  const nodesByDefect = {
    'missing translation': [...textNodes, ...controls].filter((node) =>
      UNTRANSLATED_PATTERN.test(getName(node)),
    ),
    'control without a name': controls.filter((control) => !/[\p{L}\d]/u.test(getName(control))),
    [`control under ${MIN_TARGET_SIZE} points`]: controls.filter(isTooSmall),
    'outside the viewport': [...controls, ...textNodes.map((node) => node.parentElement)].filter(
      isOutsideViewport,
    ),
    'word split across lines': textNodes.filter(hasSplitWord),
    'truncated label': textNodes.filter(isTruncatedLabel),
    'needs scrolling': mustFit ? elements.filter(needsScrolling) : [],
  };

  return Object.entries(nodesByDefect).flatMap(([defect, nodes]) =>
    nodes.map((node) => `${defect}: ${JSON.stringify(getName(node).slice(0, 60))}`),
  );
};
