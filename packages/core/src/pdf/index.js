export { renderReceiptPdf } from './renderReceiptPdf.js';
export { FONT_FILE_NAMES } from './theme.js';
