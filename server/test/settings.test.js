import { randomUUID } from 'node:crypto';

import { companySchema, productSchema } from '@kantari/core';

import { getBody } from './support/apiClient.js';
import { buildCompany, buildProduct } from './support/fixtures.js';
import { setUpHarness } from './support/harness.js';

const harness = setUpHarness();
let admin;

beforeAll(async () => {
  ({ admin } = await harness.createCompany());
});

describe('company', () => {
  const updateCompany = (overrides) =>
    getBody(admin.put('/admin/company', buildCompany(overrides)), companySchema);

  it('syncs changed details', async () => {
    const { cursor } = await admin.getSyncPage();
    const changes = { name: 'Ελαιοτριβείο', seasonStart: '2026-10-15', defaultTolerancePct: 2.5 };

    await updateCompany(changes);

    expect((await admin.getSyncPage(cursor)).company).toMatchObject(changes);
  });

  it('completes the setup step for company details', async () => {
    expect((await updateCompany()).completedSetupSteps).toContain('company_details');
  });

  it('adds a setup step only once', async () => {
    const input = { steps: ['crate_weights'] };
    await getBody(admin.post('/admin/company/setup-steps', input));

    const { completedSetupSteps } = await getBody(admin.post('/admin/company/setup-steps', input));

    expect(completedSetupSteps.filter((step) => step === 'crate_weights')).toHaveLength(1);
  });
});

describe('products', () => {
  const putProduct = (product) =>
    getBody(admin.put(`/admin/products/${product.id}`, product), productSchema);

  it('lists a new product last', async () => {
    await putProduct(buildProduct({ name: 'Almonds', tolerancePct: 1.5 }));

    const { products } = await admin.getSyncPage();

    expect(products.at(-1)).toMatchObject({ name: 'Almonds', tolerancePct: 1.5, unit: 'kg' });
  });

  it('keeps the sortIndex of an edited product', async () => {
    const [olives] = (await admin.getSyncPage()).products;

    const product = await putProduct({ ...olives, name: 'Table olives', active: false });

    expect(product).toMatchObject({ name: 'Table olives', active: false, sortIndex: 0 });
  });

  it('syncs replaced sizes in the given order', async () => {
    const product = await putProduct(buildProduct());
    const { cursor } = await admin.getSyncPage();
    const sizes = [
      { id: randomUUID(), label: 'Small', crateWeightKg: 1.825 },
      { id: randomUUID(), label: 'Large', crateWeightKg: 0 },
    ];

    await putProduct({ ...product, sizes });

    expect((await admin.getSyncPage(cursor)).products).toMatchObject([{ id: product.id, sizes }]);
  });
});
