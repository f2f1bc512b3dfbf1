import { screen } from '@testing-library/react-native';

import { createScenario } from '../../support/createScenario.mjs';
import { fillFields, renderAdminScreen } from '../../support/pages/office';
import { fillField, pressControl } from '../../support/renderApp';

let scenario;

beforeEach(() => {
  scenario = createScenario();
});

const getProduct = (name) => scenario.api.listProducts().find((product) => product.name === name);
const listCrateWeights = (name) => getProduct(name).sizes.map(({ crateWeightKg }) => crateWeightKg);

describe('Product form', () => {
  beforeEach(() => renderAdminScreen(scenario, 'Products', /^Oranges/));

  it('shows a saved tolerance in the list', async () => {
    await fillField('Tolerance', '4,5');
    await pressControl('Save');

    expect(screen.getByText('2 sizes · Tolerance 4.5%')).toBeOnTheScreen();
  });

  it('sets one crate weight for all sizes', async () => {
    await fillField('Crate weight for all sizes', '2,2');
    await pressControl('Save');

    expect(listCrateWeights('Oranges')).toEqual([2.2, 2.2]);
  });

  it('adds a size', async () => {
    await pressControl('Add size');
    await fillFields({ 'Size 3': 'Jumbo', 'Crate weight of size 3': '2' });
    await pressControl('Save');

    expect(getProduct('Oranges').sizes[2]).toMatchObject({ label: 'Jumbo', crateWeightKg: 2 });
  });

  it('keeps the id of the remaining size after a removal', async () => {
    const [, largeSize] = getProduct('Oranges').sizes;

    await pressControl('Remove size 1');
    await pressControl('Save');

    expect(getProduct('Oranges').sizes).toEqual([largeSize]);
  });

  it('does not offer to remove the last size', async () => {
    await pressControl('Remove size 1');

    expect(screen.queryByRole('button', { name: /^Remove size/ })).toBeNull();
  });

  it.each([
    ['', /^This field is required/],
    ['1.250', /^This could mean thousands or decimals/],
    ['501', /^Enter at most 500/],
  ])('refuses the crate weight "%s"', async (text, expectedMessage) => {
    await fillField('Crate weight of size 2', text);
    await pressControl('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listCrateWeights('Oranges')).toEqual([1.5, 1.8]);
  });

  it('takes a product out of use', async () => {
    await pressControl('In use', 'switch');
    await pressControl('Save');

    expect(getProduct('Oranges').active).toBe(false);
  });
});

describe('New product', () => {
  it('is created once when the first response is lost', async () => {
    scenario.api.dropResponse('PUT /admin/products/:id');
    await renderAdminScreen(scenario, 'Products', 'Add product');
    await fillFields({ 'Product name': 'Figs', 'Crate weight of size 1': '0,9' });

    await pressControl('Save');
    await pressControl('Save');

    expect(scenario.api.listProducts().map(({ name }) => name)).toEqual([
      'Olives',
      'Oranges',
      'Figs',
    ]);
  });
});

describe('Crate weights', () => {
  beforeEach(() => renderAdminScreen(scenario, 'Crate weights'));

  it('applies a typed weight to every size of its product', async () => {
    await fillField('Oranges', '1,6');
    await pressControl('Confirm weights');

    expect(listCrateWeights('Oranges')).toEqual([1.6, 1.6]);
  });

  it('saves no product whose weights were left as they are', async () => {
    await pressControl('Confirm weights');

    expect(screen.getByText('Crate weights confirmed')).toBeOnTheScreen();
    expect(scenario.api.listRequests('PUT /admin/products/:id')).toEqual([]);
  });

  it('refuses a cleared weight', async () => {
    await fillField('Olives', '');
    await pressControl('Confirm weights');

    expect(screen.getByText('This field is required')).toBeOnTheScreen();
  });
});
