import fontkit from '@pdf-lib/fontkit';

import { TEXT_STYLES } from './theme.js';
import { wrapText } from './wrapText.js';

// Ratios of the font size.
const LINE_HEIGHT = 1.4;
const BASELINE_OFFSET = 1.06;
const STRIKETHROUGH_OFFSET = 0.32;

const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 };

// Beyond this count line breaks become spaces, so that no text is taller than a page.
const MAX_PARAGRAPH_COUNT = 5;

/**
 * @typedef {object} TextStyle
 * @property {'regular' | 'bold'} [weight]
 * @property {number} [size]
 * @property {import('pdf-lib').Color} [color]
 * @property {'left' | 'center' | 'right'} [align]
 * @property {boolean} [hasStrikethrough]
 */

/** @typedef {(text: string, style?: TextStyle) => import('./layout.js').Element} TextFactory */

const normalizeWhitespace = (text) => {
  const paragraphs = text.split(/\s*[\r\n]\s*/).map((paragraph) => paragraph.replace(/\s+/g, ' '));
  return paragraphs.join(paragraphs.length > MAX_PARAGRAPH_COUNT ? ' ' : '\n');
};

const embedTypeface = async (pdfDocument, fontBytes) => {
  const font = await pdfDocument.embedFont(new Uint8Array(fontBytes), {
    subset: true,
    // Manrope's ligatures would print "(c)" as a copyright sign and "->" as an arrow.
    features: { tnum: true, liga: false, calt: false, kern: false },
  });
  const codePoints = new Set(font.getCharacterSet());
  const hasGlyph = (character) => character === '\n' || codePoints.has(character.codePointAt(0));

  // Without ligatures and kerning, a text's width is the sum of its characters' widths.
  const characterWidths = new Map();
  const measureCharacter = (character) => {
    if (!characterWidths.has(character)) {
      characterWidths.set(character, font.widthOfTextAtSize(character, 1));
    }
    return characterWidths.get(character);
  };

  return {
    font,
    measureText: (text, size) =>
      size * Array.from(text).reduce((sum, character) => sum + measureCharacter(character), 0),
    // A character without a glyph falls back to its base letter, as polytonic Greek does, or "?".
    replaceMissingGlyphs: (text) =>
      Array.from(text.normalize('NFC'), (character) =>
        hasGlyph(character)
          ? character
          : Array.from(character.normalize('NFKD')).filter(hasGlyph).join('') || '?',
      ).join(''),
  };
};

/**
 * Embeds the fonts and returns a factory of wrapped text in them.
 * @param {import('pdf-lib').PDFDocument} pdfDocument
 * @param {{regular: Uint8Array, bold: Uint8Array}} fonts
 * @returns {Promise<TextFactory>}
 */
export const createTextFactory = async (pdfDocument, fonts) => {
  pdfDocument.registerFontkit(fontkit);
  const typefaces = {
    regular: await embedTypeface(pdfDocument, fonts.regular),
    bold: await embedTypeface(pdfDocument, fonts.bold),
  };

  return (text, style) => (width) => {
    const { weight, size, color, align, hasStrikethrough } = { ...TEXT_STYLES.body, ...style };
    const { font, measureText, replaceMissingGlyphs } = typefaces[weight];
    const printableText = replaceMissingGlyphs(normalizeWhitespace(text));
    const lines = wrapText(printableText, width, (line) => measureText(line, size));
    return {
      height: lines.length * size * LINE_HEIGHT,
      draw: (page, left, top) =>
        lines.forEach((line, index) => {
          const lineWidth = measureText(line, size);
          const x = left + (width - lineWidth) * ALIGNMENT_FACTORS[align];
          const y = top - size * (index * LINE_HEIGHT + BASELINE_OFFSET);
          page.drawText(line, { x, y, font, size, color });
          if (hasStrikethrough) {
            const strikethroughY = y + size * STRIKETHROUGH_OFFSET;
            page.drawRectangle({ x, y: strikethroughY, width: lineWidth, height: 0.6, color });
          }
        }),
    };
  };
};
