import { COLORS, PAGE } from './theme.js';

const SECTION_GAP = 13;
const FOOTER_TOP = 40;
const CONTENT_BOTTOM = FOOTER_TOP + 8;

/** @import { Element } from './layout.js' */

/**
 * @typedef {object} Section
 * @property {Element} [heading] Drawn above the section's first row on each page.
 * @property {Element[]} rows A row is never split across pages.
 */

/**
 * Draws the sections in order, and adds pages as they fill.
 * @param {import('pdf-lib').PDFDocument} pdfDocument
 * @param {object} content
 * @param {Section[]} content.sections
 * @param {(pageNumber: number) => Element} content.createHeader
 * @param {(pageNumber: number, pageCount: number) => Element} content.createFooter
 */
export const drawPages = (pdfDocument, { sections, createHeader, createFooter }) => {
  let page;
  let top;

  const drawBlock = (block) => {
    block.draw(page, PAGE.margin, top);
    top -= block.height;
  };

  const addPage = () => {
    page = pdfDocument.addPage([PAGE.width, PAGE.height]);
    top = PAGE.height;
    const header = createHeader(pdfDocument.getPageCount())(PAGE.contentWidth);
    const { height } = header;
    page.drawRectangle({ x: 0, y: top - height, width: PAGE.width, height, color: COLORS.header });
    drawBlock(header);
    top -= SECTION_GAP;
  };

  const drawSection = ({ heading, rows }) => {
    const headingBlock = heading?.(PAGE.contentWidth);
    rows.forEach((row, index) => {
      const block = row(PAGE.contentWidth);
      const headingHeight = headingBlock && index === 0 ? headingBlock.height : 0;
      const isPageFull = top - headingHeight - block.height < CONTENT_BOTTOM;
      if (isPageFull) addPage();
      if (headingBlock && (index === 0 || isPageFull)) drawBlock(headingBlock);
      drawBlock(block);
    });
    top -= SECTION_GAP;
  };

  addPage();
  sections.filter(({ rows }) => rows.length > 0).forEach(drawSection);

  pdfDocument.getPages().forEach((finishedPage, index, pages) => {
    const footer = createFooter(index + 1, pages.length)(PAGE.contentWidth);
    footer.draw(finishedPage, PAGE.margin, FOOTER_TOP);
  });
};
