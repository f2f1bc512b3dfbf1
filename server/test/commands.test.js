import { getDefaultSeasonStart } from '../src/companies/defaultSeasonStart.js';
import { getOutcome } from './support/apiClient.js';
import { extractOneTimeCode } from './support/fixtures.js';
import { setUpHarness } from './support/harness.js';

const harness = setUpHarness();

describe('create-company', () => {
  let company;

  beforeAll(async () => {
    company = await harness.createCompany({
      language: 'el',
      'tax-office': 'Καλαμάτας',
      'season-start': '2026-10-15',
    });
  });

  it('stores the flags and the defaults', async () => {
    expect((await company.admin.getSyncPage()).company).toMatchObject({
      taxOffice: 'Καλαμάτας',
      seasonStart: '2026-10-15',
      timeZone: 'Europe/Athens',
      defaultTolerancePct: 3,
      completedSetupSteps: [],
    });
  });

  it("creates the 12 products in the company's language", () => {
    expect(company.products.map(({ name }) => name).join(' ')).toBe(
      'Ελιές Ελαιόλαδο Κεράσια Ροδάκινα Ακτινίδια Μήλα Αχλάδια Σταφύλια Ντομάτες Αγγούρια Πιπεριές Μελιτζάνες',
    );
  });

  it("lists the ungraded size first, each size with the product's crate weight", () => {
    expect(company.products.at(-1).sizes).toMatchObject([
      { label: 'Χωρίς διαλογή', crateWeightKg: 1.2 },
      { label: 'Φλάσκα', crateWeightKg: 1.2 },
      { label: 'Τσακώνικη', crateWeightKg: 1.2 },
    ]);
  });

  it('names an invalid flag', async () => {
    await expect(harness.createCompany({ vat: '12345670' })).rejects.toThrow(
      '--vat: VAT must be 9 digits',
    );
  });

  it("creates nothing when the admin's email address is taken", async () => {
    const flags = { name: 'Second Mill', 'admin-email': company.admin.email };

    await expect(harness.createCompany(flags)).rejects.toThrow('belongs to another company');

    const rows = await harness.database.query("SELECT FROM companies WHERE name = 'Second Mill'");
    expect(rows).toEqual([]);
  });

  it.each([
    ['2027-01-10', '2026-09-01'],
    ['2027-08-31', '2026-09-01'],
    ['2027-09-01', '2027-09-01'],
  ])('on %s starts the season on %s by default', (today, expectedDay) => {
    expect(getDefaultSeasonStart(today)).toBe(expectedDay);
  });
});

describe('reset-password', () => {
  let admin;
  let code;

  beforeAll(async () => {
    ({ admin } = await harness.createCompany());
    code = extractOneTimeCode(await harness.runScript('reset-password', ['--email', admin.email]));
  });

  it('revokes the password and the tokens', async () => {
    expect(await getOutcome(admin.requestLogin(admin))).toBe('401 invalid_credentials');
    expect(await getOutcome(admin.get('/sync'))).toBe('401 unauthenticated');
  });

  it('prints a code that sets a new password', async () => {
    expect(await getOutcome(admin.requestActivation({ email: admin.email, code }))).toBe('200');
  });

  it('fails for an unknown email address', async () => {
    await expect(
      harness.runScript('reset-password', ['--email', 'nobody@example.com']),
    ).rejects.toThrow('No user has email=nobody@example.com');
  });
});
