import { screen } from '@testing-library/react-native';

import { createScenario } from '../../support/createScenario.mjs';
import { openFromMenu } from '../../support/pages/office';
import { fillField, pressControl, renderSignedInApp } from '../../support/renderApp';

let scenario;

beforeEach(() => {
  scenario = createScenario();
});

const searchFor = (query) => fillField('Name, VAT number or plate', query);

describe('Producers', () => {
  beforeEach(async () => {
    scenario.api.addProducer({ name: 'Κώστας Παπαϊωάννου', vat: '123456783', plate: 'ΚΜΗ 1234' });
    scenario.api.addProducer({ name: 'Sofia Vlachou' });
    scenario.api.addProducer({ name: 'Petros Manos', archived: true });
    await renderSignedInApp(scenario);
    await openFromMenu('Producers');
  });

  it.each(['kostas', '123456783', 'kmh1234'])('finds one producer by %s', async (query) => {
    await searchFor(query);

    expect(screen.getByText('Κώστας Παπαϊωάννου')).toBeOnTheScreen();
    expect(screen.queryByText('Sofia Vlachou')).toBeNull();
  });

  it('leads back to the whole list when nothing matches', async () => {
    await searchFor('zzz');

    await pressControl('Show all');

    expect(screen.getByText('2 producers')).toBeOnTheScreen();
  });

  it('leaves an archived producer out of the list', () => {
    expect(screen.queryByText('Petros Manos')).toBeNull();
  });

  it('finds an archived producer by search', async () => {
    await searchFor('manos');

    expect(screen.getByRole('button', { name: /Petros Manos/ })).toHaveTextContent(/Archived/);
  });

  it('restores a producer from the archive', async () => {
    await pressControl(/^Archived/);
    await pressControl(/Petros Manos/);

    await pressControl('Restore');

    expect(scenario.api.listProducers().filter(({ archived }) => archived)).toEqual([]);
  });

  it('offers an operator no import', () => {
    expect(screen.queryByRole('button', { name: /Import/ })).toBeNull();
  });
});

describe('Producers of a new company', () => {
  it('leads an admin to the import', async () => {
    await renderSignedInApp(scenario, scenario.admin);

    await openFromMenu('Producers', 'Import from Excel');

    expect(screen.getByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
  });
});
