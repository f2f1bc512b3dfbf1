/**
 * The share sheet accepts and the document picker is cancelled, unless a result is queued.
 * @param {(uri: string) => Uint8Array} readUri
 * @returns {{shareSheet: object, documentPicker: object, controls: object}}
 */
export const createScriptedDialogs = (readUri) => {
  const sharedFiles = [];
  const queuedShares = [];
  const queuedDocuments = [];

  const shareSheet = {
    shareFile: async ({ uri, fileName, mimeType }) => {
      const bytes = readUri(uri);
      if (queuedShares.length > 0) return queuedShares.shift()();
      sharedFiles.push({ fileName, mimeType, bytes });
      return true;
    },
  };

  const documentPicker = { pickSpreadsheet: async () => queuedDocuments.shift() ?? null };

  const controls = {
    listSharedFiles: () => [...sharedFiles],
    queueShareError: () => queuedShares.push(() => Promise.reject(new Error('shareFile failed'))),
    queueDocument: ({ name = 'producers.csv', content = 'Name,VAT number\n', byteCount } = {}) => {
      const uploadPart = new File([content], name);
      queuedDocuments.push({ name, byteCount: byteCount ?? uploadPart.size, uploadPart });
    },
  };

  return { shareSheet, documentPicker, controls };
};
