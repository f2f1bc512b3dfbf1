// A word that is wider than a line is split into characters, so it can break anywhere.
const splitSegments = (paragraph, maxWidth, measureText) =>
  paragraph
    .split(/( )/)
    .flatMap((word) => (measureText(word) > maxWidth ? Array.from(word) : [word]));

const wrapParagraph = (paragraph, maxWidth, measureText) => {
  const lines = [];
  let line = '';
  for (const segment of splitSegments(paragraph, maxWidth, measureText)) {
    if (segment.trim() !== '' && measureText(line + segment) > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += segment;
  }
  return [...lines, line];
};

/**
 * @param {string} text
 * @param {number} maxWidth
 * @param {(text: string) => number} measureText
 * @returns {string[]} Lines no wider than `maxWidth`.
 */
export const wrapText = (text, maxWidth, measureText) =>
  text.split('\n').flatMap((paragraph) => wrapParagraph(paragraph, maxWidth, measureText));
