import { screen } from '@testing-library/react-native';

import { createScenario } from '../../support/createScenario.mjs';
import { fillFields, renderAdminScreen, setOnline } from '../../support/pages/office';
import { fillField, pickDay, pressControl } from '../../support/renderApp';
import { selectOption } from '../components/selectOption';

let scenario;

beforeEach(() => {
  scenario = createScenario();
});

describe('Company form', () => {
  beforeEach(() => renderAdminScreen(scenario, 'Company'));

  it('saves the details and the settings', async () => {
    selectOption('Language of receipts and emails', 'Ελληνικά');
    await fillFields({ 'Company name': 'Pylos Mill', 'Default tolerance': '2,5' });
    await pickDay(/^Season start/, '2026-10-15');

    await pressControl('Save');

    expect(scenario.api.listCompanies()).toMatchObject([
      { name: 'Pylos Mill', language: 'el', seasonStart: '2026-10-15', defaultTolerancePct: 2.5 },
    ]);
  });

  it('requires a default tolerance', async () => {
    await fillField('Default tolerance', '');

    await pressControl('Save');

    expect(screen.getByText('This field is required')).toBeOnTheScreen();
  });

  it('says in place that saving needs a connection', async () => {
    await setOnline(scenario, false);

    expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('saves what was typed offline once the connection is back', async () => {
    await setOnline(scenario, false);
    await fillField('Company name', 'Pylos Mill');
    await setOnline(scenario, true);

    await pressControl('Save');

    expect(screen.getByText('Pylos Mill')).toBeOnTheScreen();
  });

  it('keeps the input when the server fails', async () => {
    scenario.api.failRequest('PUT /admin/company', { status: 500, code: 'internal_error' });
    await fillField('Company name', 'Pylos Mill');

    await pressControl('Save');

    expect(screen.getByText(/^The server has a problem/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Pylos Mill');
  });
});
