import { randomUUID } from 'node:crypto';

import { getOutcome } from './support/apiClient.js';
import { buildCorrectionInput, buildVoidInput } from './support/fixtures.js';
import { setUpHarness } from './support/harness.js';

const harness = setUpHarness();
let company;
let admin;
let receipt;

beforeAll(async () => {
  company = await harness.createCompany();
  ({ admin } = company);
});

beforeEach(async () => {
  const producer = await admin.addProducer({ email: null });
  receipt = await company.issueReceipt({ producerId: producer.id, weighings: [{}, {}] });
});

const submitCorrection = (overrides) =>
  admin.postForReceipt('/corrections', buildCorrectionInput(receipt, overrides));

const attemptCorrection = (overrides) =>
  getOutcome(admin.post('/corrections', buildCorrectionInput(receipt, overrides)));

describe('a corrected weight', () => {
  it('changes only its bin and the total, in a new revision', async () => {
    await submitCorrection({ newKg: 480 });

    expect(await admin.getReceipt(receipt.id)).toMatchObject({
      revision: 2,
      netTotalKg: 980,
      weighings: [
        { grossKg: 500, netKg: 480 },
        { grossKg: 520, netKg: 500 },
      ],
    });
  });

  it('is logged with its author, reason and revision', async () => {
    const { corrections } = await submitCorrection({ newKg: 480, reason: 'scale misread' });

    expect(corrections).toMatchObject([
      { oldKg: 500, newKg: 480, reason: 'scale misread', byName: 'Eleni Karra', fromRevision: 1 },
    ]);
  });

  it('is logged with the old and the new tare', async () => {
    const tare = { crates: 12, crateWeightKg: 1.8, containerTareKg: 25 };

    const { corrections } = await submitCorrection({ newKg: 473.4, ...tare });

    expect(corrections[0]).toMatchObject({
      oldValues: { grossKg: 520, crates: 10, crateWeightKg: 2, containerTareKg: 0 },
      newValues: { grossKg: 520, ...tare },
    });
  });

  it('names the sender when another user sends it', async () => {
    const operator = await company.addUser();

    const { corrections } = await operator.postForReceipt(
      '/corrections',
      buildCorrectionInput(receipt),
    );

    expect(corrections).toMatchObject([{ byName: 'Eleni Karra', senderName: 'Maria Lekka' }]);
  });

  it('is answered with exactly what the next sync returns', async () => {
    const { cursor } = await admin.getSyncPage();

    const correctedReceipt = await submitCorrection({ at: '2026-11-16T09:13:00Z' });

    expect((await admin.getSyncPage(cursor)).receipts).toEqual([correctedReceipt]);
  });

  it('follows a concurrent correction of the same bin', async () => {
    await Promise.all([submitCorrection({ newKg: 480 }), submitCorrection({ newKg: 480 })]);

    expect((await admin.getReceipt(receipt.id)).corrections).toMatchObject([
      { fromRevision: 1, oldKg: 500 },
      { fromRevision: 2, oldKg: 480 },
    ]);
  });
});

describe('void', () => {
  it('counts 0 kg and keeps the number, the bins and the log', async () => {
    await submitCorrection({ newKg: 480 });

    await admin.postForReceipt('/corrections', buildVoidInput(receipt));

    expect(await admin.getReceipt(receipt.id)).toMatchObject({
      isVoid: true,
      netTotalKg: 0,
      number: receipt.number,
      weighings: [{ netKg: 480 }, { netKg: 500 }],
      corrections: [{ kind: 'weighing' }, { kind: 'void', oldKg: 980, newKg: 0 }],
    });
  });

  it('is not undone by a late correction from another phone', async () => {
    await admin.postForReceipt('/corrections', buildVoidInput(receipt));

    expect(await submitCorrection()).toMatchObject({ isVoid: true, netTotalKg: 0, revision: 3 });
  });
});

describe('replay', () => {
  it('does not undo a later correction', async () => {
    const id = randomUUID();
    await submitCorrection({ id, newKg: 480 });
    await submitCorrection({ newKg: 470 });

    const replayed = await submitCorrection({ id, newKg: 480 });

    expect(replayed).toMatchObject({ revision: 3, netTotalKg: 970 });
  });

  it('is refused with other content', async () => {
    const id = randomUUID();
    await submitCorrection({ id, newKg: 480 });

    expect(await attemptCorrection({ id, newKg: 470 })).toBe('409 id_conflict');
  });
});

it.each([
  ['a reason of 4 characters', { reason: ' typo ' }, '400 invalid_input'],
  ['a net weight of 0 kg', { newKg: 0 }, '400 invalid_input'],
  ['a gross weight above 5,000 kg', { newKg: 4990 }, '400 invalid_input'],
  ['a bin of no receipt', { weighingId: randomUUID() }, '404 not_found'],
  ['an unknown author', { byUid: randomUUID() }, '404 not_found'],
])('refuses %s', async (_, overrides, expectedOutcome) => {
  expect(await attemptCorrection(overrides)).toBe(expectedOutcome);
});
