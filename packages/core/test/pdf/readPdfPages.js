import { execFileSync } from 'node:child_process';
import path from 'node:path';

/**
 * @typedef {object} PdfPage
 * @property {number[]} size Width and height in points.
 * @property {string} text The text runs in drawing order, joined by spaces.
 * @property {{text: string, left: number, right: number, bottom: number, top: number}[]} textRuns
 * @property {number} imageCount
 */

/**
 * Reads a PDF's text with PDF.js, which shares no code with the library that writes it.
 * @param {Uint8Array} bytes
 * @returns {PdfPage[]}
 */
export const readPdfPages = (bytes) =>
  JSON.parse(
    execFileSync(process.execPath, [path.join(__dirname, 'printPdfPages.js')], { input: bytes }),
  );
