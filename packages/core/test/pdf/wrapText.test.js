import { wrapText } from '../../src/pdf/wrapText.js';

const measureText = (text) => text.length;

describe('wrapText', () => {
  it.each([
    ['keeps a text that exactly fits on one line', 'olive mill', ['olive mill']],
    ['breaks between words', 'olive oil mill', ['olive oil', 'mill']],
    ['starts no line with a space', 'olive mill road', ['olive mill', 'road']],
    ['breaks inside a word that is wider than a line', 'a 0123456789AB', ['a 01234567', '89AB']],
    ['keeps line breaks', 'olive\nmill', ['olive', 'mill']],
    ['returns one line for an empty text', '', ['']],
  ])('%s', (_, text, expectedLines) => {
    expect(wrapText(text, 10, measureText)).toEqual(expectedLines);
  });
});
