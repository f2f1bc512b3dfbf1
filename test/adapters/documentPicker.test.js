import { Platform, TurboModuleRegistry } from 'react-native';

const nativeModule = { pick: jest.fn(), keepLocalCopy: jest.fn() };

// Only the native module is replaced, so the library's own option checks and error codes apply.
jest.replaceProperty(Platform, 'OS', 'android');
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeModule);
const { documentPicker } = jest.requireActual('../../src/adapters/documentPicker');

const DOCUMENT = { uri: 'content://drive/7', name: 'Παραγωγοί.csv', size: 120, type: 'text/csv' };
const COPY_URI = 'file:///cache/1/spreadsheet';

beforeEach(() => {
  nativeModule.pick.mockResolvedValue([{ ...DOCUMENT }]);
  nativeModule.keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: COPY_URI }]);
});

it('returns a cached copy under the original name', async () => {
  expect(await documentPicker.pickSpreadsheet()).toEqual({
    name: 'Παραγωγοί.csv',
    byteCount: 120,
    uploadPart: { uri: COPY_URI, name: 'Παραγωγοί.csv', type: 'text/csv' },
  });
});

it('offers XLSX and each MIME type that Android gives a CSV file', async () => {
  await documentPicker.pickSpreadsheet();

  expect(nativeModule.pick.mock.lastCall[0].type).toEqual([
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    'text/csv',
    'text/comma-separated-values',
    'application/vnd.ms-excel',
    'text/plain',
  ]);
});

it('supplies the name and type of the upload when the provider reports neither', async () => {
  nativeModule.pick.mockResolvedValue([{ ...DOCUMENT, name: null, type: null }]);

  const { uploadPart } = await documentPicker.pickSpreadsheet();

  expect(uploadPart).toMatchObject({ name: 'spreadsheet', type: 'application/octet-stream' });
});

it('returns an empty file, which Android cannot copy', async () => {
  nativeModule.pick.mockResolvedValue([{ ...DOCUMENT, size: 0 }]);
  nativeModule.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data' }]);

  expect(await documentPicker.pickSpreadsheet()).toMatchObject({ byteCount: 0 });
});

it('returns null when the user cancels', async () => {
  nativeModule.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickSpreadsheet()).toBeNull();
});

it('rejects for any other picker error', async () => {
  nativeModule.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(documentPicker.pickSpreadsheet()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

it('rejects when the library resolves the copy with an error status', async () => {
  nativeModule.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

  await expect(documentPicker.pickSpreadsheet()).rejects.toThrow(
    'Cannot copy content://drive/7: No space left',
  );
});
