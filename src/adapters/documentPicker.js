import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

// Mail and storage apps often label a CSV file as Excel 97 or as plain text.
const SPREADSHEET_TYPES = [types.xlsx, types.csv, types.xls, types.plainText].flat();

const DEFAULT_FILE_NAME = 'spreadsheet';

const pickDocument = async () => {
  try {
    const [document] = await pick({ mode: 'import', type: SPREADSHEET_TYPES });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
};

// Access to a picked URI can end between the import's preview and its confirmation.
const copyToCache = async (uri) => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: DEFAULT_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`Cannot copy ${uri}: ${copy.copyError}`);
  return copy.localUri;
};

/** @type {import('./types').DocumentPicker} */
export const documentPicker = {
  pickSpreadsheet: async () => {
    const document = await pickDocument();
    if (!document) return null;

    const name = document.name ?? DEFAULT_FILE_NAME;
    // Android refuses to copy 0 bytes, and that error would hide the cause from the user.
    const uri = document.size === 0 ? document.uri : await copyToCache(document.uri);
    return {
      name,
      byteCount: document.size,
      uploadPart: { uri, name, type: document.type ?? 'application/octet-stream' },
    };
  },
};
