/** @type {import('../../../src/adapters/types').ShareSheet} */
export const shareSheet = {
  shareFile: async ({ uri, fileName }) => {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileName;
    link.click();
    return true;
  },
};

/**
 * Opens the browser's file chooser.
 * @param {string} accept The file types, as in the `accept` attribute.
 * @returns {Promise<File | null>} Null when cancelled.
 */
export const chooseFile = (accept) =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

/** @type {import('../../../src/adapters/types').DocumentPicker} */
export const documentPicker = {
  pickSpreadsheet: async () => {
    const file = await chooseFile('.xlsx,.csv,.txt');
    return file && { name: file.name, byteCount: file.size, uploadPart: file };
  },
};
