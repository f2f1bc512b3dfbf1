import { randomUUID } from 'node:crypto';

import { getOutcome } from './support/apiClient.js';
import { buildProducerFields, createVat, runConcurrently } from './support/fixtures.js';
import { setUpHarness } from './support/harness.js';

const harness = setUpHarness();
let company;
let admin;

beforeAll(async () => {
  company = await harness.createCompany();
  ({ admin } = company);
});

const requestUpdate = (id, fields) => admin.post('/producers', { operation: 'update', id, fields });

const addDeletedProducer = async () => {
  const [producer] = await admin.changeProducer('delete', (await admin.addProducer()).id);
  return producer;
};

describe('create', () => {
  it('normalizes the VAT number and the plate', async () => {
    const { id } = await admin.addProducer({ vat: 'el 012 345 670', plate: 'kmh-1234' });

    expect(await admin.getProducer(id)).toMatchObject({ vat: '012345670', plate: 'KMH-1234' });
  });

  it('refuses a VAT number of 8 digits', async () => {
    const fields = buildProducerFields({ vat: '12345670' });

    const { body } = await admin.post('/producers', {
      operation: 'create',
      id: randomUUID(),
      fields,
    });

    expect(body.issues).toEqual([{ path: 'fields.vat', message: 'VAT must be 9 digits' }]);
  });

  it('does not undo a later edit when it is replayed', async () => {
    const producer = await admin.addProducer();
    await admin.changeProducer('update', producer.id, { name: 'Renamed' });

    const producers = await admin.changeProducer('create', producer.id, producer);

    expect(producers).toMatchObject([{ name: 'Renamed', aliasOfId: null }]);
  });
});

describe('a second producer with the same VAT number', () => {
  it('is returned as an alias, with the canonical producer', async () => {
    const first = await admin.addProducer();
    const aliasId = randomUUID();

    const producers = await admin.changeProducer('create', aliasId, first);

    expect(producers).toMatchObject([
      { id: aliasId, aliasOfId: first.id },
      { id: first.id, aliasOfId: null },
    ]);
  });

  it('fills only the empty fields of the first', async () => {
    const { id, vat } = await admin.addProducer({ name: 'First', address: '', phone: null });

    await admin.addProducer({ vat, name: 'Second', address: 'Avia', phone: '6971234567' });

    expect(await admin.getProducer(id)).toMatchObject({
      name: 'First',
      address: 'Avia',
      phone: '6971234567',
    });
  });

  it('leaves one canonical producer when 8 phones add it at once', async () => {
    const vat = createVat();

    const producers = await runConcurrently(8, () => admin.addProducer({ vat }));

    expect(producers.filter(({ aliasOfId }) => aliasOfId === null)).toHaveLength(1);
  });

  it('passes its edits to the canonical producer', async () => {
    const { id, vat } = await admin.addProducer();
    const alias = await admin.addProducer({ vat });

    await admin.changeProducer('update', alias.id, { plate: 'ABE-1000' });

    expect((await admin.getProducer(id)).plate).toBe('ABE-1000');
  });

  it('passes its receipts to the canonical producer', async () => {
    const { id, vat } = await admin.addProducer();
    const alias = await admin.addProducer({ vat });

    expect((await company.issueReceipt({ producerId: alias.id })).producerId).toBe(id);
  });
});

describe('update', () => {
  it('keeps both of two concurrent edits to different fields', async () => {
    const { id } = await admin.addProducer();

    await Promise.all([requestUpdate(id, { email: null }), requestUpdate(id, { name: 'Renamed' })]);

    expect(await admin.getProducer(id)).toMatchObject({ email: null, name: 'Renamed' });
  });

  it("refuses another producer's VAT number", async () => {
    const [first, second] = await runConcurrently(2, () => admin.addProducer());

    expect(await getOutcome(requestUpdate(second.id, { vat: first.vat }))).toBe('409 vat_taken');
  });

  it("accepts the producer's own VAT number", async () => {
    const { id, vat } = await admin.addProducer();

    expect(await getOutcome(requestUpdate(id, { vat }))).toBe('200');
  });

  it('refuses an unknown producer', async () => {
    expect(await getOutcome(requestUpdate(randomUUID(), { name: 'A' }))).toBe('404 not_found');
  });

  it('restores an archived producer', async () => {
    const { producerId } = await company.issueReceipt();
    await admin.changeProducer('delete', producerId);

    await admin.changeProducer('update', producerId, { archived: false });

    expect((await admin.getProducer(producerId)).archived).toBe(false);
  });
});

describe('delete', () => {
  it('syncs the deletion of a producer without receipts', async () => {
    const { id, version } = await admin.addProducer();

    await admin.changeProducer('delete', id);

    expect((await admin.getSyncPage(version)).producers).toMatchObject([{ id, deleted: true }]);
  });

  it('archives a producer with receipts', async () => {
    const { producerId } = await company.issueReceipt();

    const producers = await admin.changeProducer('delete', producerId);

    expect(producers).toMatchObject([{ archived: true, deleted: false }]);
  });
});

describe('a deleted producer', () => {
  it('accepts a late edit and stays deleted', async () => {
    const { id } = await addDeletedProducer();

    const producers = await admin.changeProducer('update', id, { name: 'Renamed' });

    expect(producers).toMatchObject([{ name: 'Renamed', deleted: true }]);
  });

  it('is restored as archived by a late receipt', async () => {
    const { id, version } = await addDeletedProducer();

    await company.issueReceipt({ producerId: id });

    const { producers } = await admin.getSyncPage(version);
    expect(producers).toMatchObject([{ id, archived: true, deleted: false }]);
  });

  it('frees its VAT number for a visible producer with new fields', async () => {
    const { vat } = await addDeletedProducer();

    const producer = await admin.addProducer({ vat, name: 'Added Again' });

    expect(producer).toMatchObject({ name: 'Added Again', deleted: false, aliasOfId: null });
  });

  it('passes a late receipt to the producer who has its VAT number now', async () => {
    const { id, vat } = await addDeletedProducer();
    const successor = await admin.addProducer({ vat });

    expect((await company.issueReceipt({ producerId: id })).producerId).toBe(successor.id);
  });

  it('reassigns its aliases to that producer, so that no chain of aliases forms', async () => {
    const { id, vat } = await admin.addProducer();
    const alias = await admin.addProducer({ vat });
    await admin.changeProducer('delete', id);
    const successor = await admin.addProducer({ vat });

    await company.issueReceipt({ producerId: alias.id });

    expect((await admin.getProducer(alias.id)).aliasOfId).toBe(successor.id);
  });
});
