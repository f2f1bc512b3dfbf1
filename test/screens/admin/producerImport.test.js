import { screen } from '@testing-library/react-native';

import { createScenario } from '../../support/createScenario.mjs';
import { renderAdminScreen } from '../../support/pages/office';
import { pressControl } from '../../support/renderApp';

let scenario;

beforeEach(() => {
  scenario = createScenario();
});

const NEW_ROW = { rowNumber: 2, name: 'Sofia Vlachou', vat: '123456783', isVatPadded: false };
const REJECTED_ROW = {
  rowNumber: 7,
  name: 'Petros Manos',
  vat: '123456789',
  field: 'vat',
  value: '123456789',
  errorCode: 'vatCheckDigit',
};

const chooseFile = async (document) => {
  scenario.controls.queueDocument(document);
  await pressControl('Choose file');
};

const previewReport = async (report, onSave) => {
  scenario.api.setImportReport(report, onSave);
  await chooseFile();
};

beforeEach(() => renderAdminScreen(scenario, 'Import producers'));

describe('Choosing a file', () => {
  it('shares a template', async () => {
    await pressControl('Share a template');

    expect(scenario.controls.listSharedFiles()).toMatchObject([
      { fileName: 'kantari_producers.xlsx' },
    ]);
  });

  it('uploads nothing when the picker is cancelled', async () => {
    await pressControl('Choose file');

    expect(scenario.api.listRequests('POST /admin/producer-imports/preview')).toEqual([]);
  });

  it('names the limit for an oversized file', async () => {
    await chooseFile({ byteCount: 6_000_000 });

    expect(screen.getByRole('alert')).toHaveTextContent(/exceeds the limit of 5 MB/);
  });

  it('says how to save a file that cannot be decoded', async () => {
    scenario.api.setImportError('import_not_utf8');

    await chooseFile();

    expect(screen.getByRole('alert')).toHaveTextContent(/CSV UTF-8/);
  });
});

describe('Preview', () => {
  it('saves nothing', async () => {
    await previewReport({ newRows: [NEW_ROW] });

    expect(screen.getByText('Sofia Vlachou')).toBeOnTheScreen();
    expect(scenario.api.listRequests('POST /admin/producer-imports')).toEqual([]);
  });

  it('shows the old and the new value of each change', async () => {
    const changes = [
      { field: 'vatStatus', oldValue: 'special', newValue: 'regular' },
      { field: 'phone', oldValue: null, newValue: '6971234567' },
    ];

    await previewReport({ changedRows: [{ ...NEW_ROW, changes }] });

    expect(screen.getByText('Special → Regular')).toBeOnTheScreen();
    expect(screen.getByText('(empty) → 6971234567')).toBeOnTheScreen();
  });

  it.each([
    [{ errorCode: 'required' }, 'This cell must be filled in'],
    [{ errorCode: 'vatLength' }, 'VAT must be 9 digits'],
    [{ errorCode: 'tooLong', limit: 200 }, 'The text is longer than 200 characters'],
    [{ errorCode: 'unknownVatStatus' }, 'Write Special or Regular'],
    [{ errorCode: 'duplicateVat', otherRowNumber: 3 }, /^Row 3 has the same VAT number/],
    [{ errorCode: 'shiftedRow' }, /^The values do not line up/],
    [{ errorCode: 'unclosedQuote' }, 'A quotation mark is not closed'],
    [{ errorCode: 'scientificNotation' }, /^Excel shortened this number/],
  ])('gives the row number and the cause for %j', async (cause, expectedMessage) => {
    await previewReport({ rejectedRows: [{ ...REJECTED_ROW, ...cause }] });

    expect(screen.getByText('Row 7')).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('lists the VAT numbers that got a leading zero', async () => {
    const paddedRow = { rowNumber: 3, name: 'Eleni Karra', vat: '012345670', isVatPadded: true };
    await previewReport({ newRows: [NEW_ROW, paddedRow] });

    await pressControl('Zero added to VAT', 'radio');

    expect(screen.getByText('VAT 012345670')).toBeOnTheScreen();
    expect(screen.queryByText('VAT 123456783')).toBeNull();
  });

  it('names the ignored columns', async () => {
    await previewReport({ newRows: [NEW_ROW], ignoredColumns: ['IBAN', 'Acres'] });

    expect(screen.getByText('IBAN, Acres')).toBeOnTheScreen();
  });

  it('offers no import of a file that changes nothing', async () => {
    await previewReport({ unchangedCount: 900 });

    expect(screen.getByText('This file adds and changes nothing.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
  });

  it('blocks the import until a missing VAT status is chosen', async () => {
    await previewReport({ newRows: [NEW_ROW], missingVatStatusCount: 1 });

    expect(screen.getByRole('button', { name: 'Import 1 producer' })).toBeDisabled();
  });

  it('renders only the first 10 of 20,000 rows', async () => {
    const newRows = Array.from({ length: 20_000 }, (_, index) => ({
      ...NEW_ROW,
      rowNumber: index + 2,
    }));

    await previewReport({ newRows });

    expect(screen.getByRole('button', { name: 'Import 20,000 producers' })).toBeEnabled();
    expect(screen.getAllByText('Sofia Vlachou')).toHaveLength(10);
  });
});

describe('Saving', () => {
  it('sends the chosen VAT status', async () => {
    const onSave = jest.fn();
    await previewReport({ newRows: [NEW_ROW], missingVatStatusCount: 1 }, onSave);

    await pressControl('Regular', 'radio');
    await pressControl('Import 1 producer');

    expect(onSave.mock.calls).toEqual([[{ missingVatStatus: 'regular' }]]);
  });

  it('brings the imported producers to the list', async () => {
    await previewReport({ newRows: [NEW_ROW] }, () =>
      scenario.api.addProducer({ name: 'Sofia Vlachou' }),
    );

    await pressControl('Import 1 producer');
    await pressControl('Done');
    await pressControl('Back');
    await pressControl('Producers');

    expect(screen.getByText('Sofia Vlachou')).toBeOnTheScreen();
  });

  it('lists the rejected rows in the result', async () => {
    await previewReport({ newRows: [NEW_ROW], rejectedRows: [REJECTED_ROW] });

    await pressControl('Import 1 producer');

    expect(screen.getByRole('heading', { name: 'Import finished' })).toBeOnTheScreen();
    expect(screen.getByText('Row 7')).toBeOnTheScreen();
  });

  it('can be repeated after a failure', async () => {
    scenario.api.dropRequest('POST /admin/producer-imports');
    await previewReport({ newRows: [NEW_ROW] });

    await pressControl('Import 1 producer');
    await pressControl('Import 1 producer');

    expect(screen.getByRole('heading', { name: 'Import finished' })).toBeOnTheScreen();
  });
});
