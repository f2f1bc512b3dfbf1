import { randomUUID } from 'node:crypto';

import { companySchema, importReportSchema, productSchema } from '@kantari/core';

import { buildProductInput } from '../fakeApi/builders.mjs';
import { getOutcome, parseBody } from './support/client';
import { describeContract } from './support/describeContract';

const CSV_WITHOUT_STATUS = 'Name,VAT number\nEleni,12345670\n';

const IMPORT_REPORT = {
  newRows: [{ rowNumber: 2, name: 'Eleni', vat: '012345670', isVatPadded: true }],
  changedRows: [],
  rejectedRows: [],
  unchangedCount: 0,
  missingVatStatusCount: 1,
  ignoredColumns: [],
};

describeContract('administration', (fixture) => {
  const pullSetupSteps = async () => (await fixture.admin.pullPage()).company.completedSetupSteps;

  describe('the company', () => {
    const renameCompany = (name) =>
      parseBody(
        companySchema,
        fixture.admin.http.put('/admin/company', { ...fixture.company, name }),
      );

    it('reaches other phones after a change', async () => {
      const { cursor } = await fixture.operator.pullPage();

      await renameCompany('Ελαιουργείο Μάνης');

      expect((await fixture.operator.pullPage(cursor)).company.name).toBe('Ελαιουργείο Μάνης');
    });

    it('completes company_details when saved', async () => {
      expect((await renameCompany('Mani Mill')).completedSetupSteps).toContain('company_details');
    });

    it('stores a setup step once', async () => {
      const input = { steps: ['crate_weights'] };
      await fixture.admin.http.post('/admin/company/setup-steps', input);
      await fixture.admin.http.post('/admin/company/setup-steps', input);

      expect((await pullSetupSteps()).filter((step) => step === 'crate_weights')).toHaveLength(1);
    });
  });

  describe('a product', () => {
    const putProduct = (id, overrides) =>
      parseBody(
        productSchema,
        fixture.admin.http.put(`/admin/products/${id}`, buildProductInput(overrides)),
      );

    it('is created after the existing ones', async () => {
      const { products } = await fixture.admin.pullPage();

      expect((await putProduct(randomUUID(), { name: 'Figs' })).sortIndex).toBe(products.length);
    });

    it('is replaced together with its sizes', async () => {
      const { id } = fixture.products[1];

      await putProduct(id, { name: 'Lemons', sizes: [{ label: 'Large', crateWeightKg: 1.25 }] });

      expect(await fixture.operator.pullRow('products', id)).toMatchObject({
        name: 'Lemons',
        sortIndex: 1,
        sizes: [{ label: 'Large', crateWeightKg: 1.25 }],
      });
    });
  });

  describe('an invitation', () => {
    it('lists the user as pending', async () => {
      const { user } = await fixture.inviteUser({ role: 'accountant' });

      const { data } = await fixture.admin.http.get('/admin/operators');

      expect(data.users).toContainEqual({ ...user, role: 'accountant', isInvitationPending: true });
    });

    it('sets the name and role of a disabled user, and enables them', async () => {
      const client = await fixture.addUser();
      await fixture.admin.setUserActive(client, false);
      const changes = { displayName: 'Sofia R.', role: 'accountant' };

      const { user } = await fixture.inviteUser({ email: client.email, ...changes });

      expect(user).toMatchObject({ uid: client.user.uid, ...changes, active: true });
    });

    it("revokes an existing user's password and token", async () => {
      const client = await fixture.addUser();

      await fixture.inviteUser({ email: client.email });

      expect(await getOutcome(client.requestLogin(client))).toBe('401 invalid_credentials');
      expect(await getOutcome(client.pullPage())).toBe('401 unauthenticated');
    });
  });

  describe('the last admin', () => {
    it('cannot be disabled while another admin is only invited', async () => {
      await fixture.inviteUser({ role: 'admin' });

      expect(await getOutcome(fixture.admin.setUserActive(fixture.admin, false))).toBe(
        '409 last_admin',
      );
    });

    it.each(['operator', 'admin'])('cannot be invited again as %s', async (role) => {
      expect(await getOutcome(fixture.inviteUser({ email: fixture.admin.email, role }))).toBe(
        '409 last_admin',
      );
    });
  });

  describe("a disabled user's unsent work", () => {
    let client;
    let adminEmailCount;

    const reportPendingCount = (pendingCount) =>
      getOutcome(client.http.get('/sync', { headers: { 'X-Pending-Count': pendingCount } }));

    const pullNotices = async (viewer) =>
      (await viewer.pullPage()).notices.filter(
        ({ devicePrefix }) => devicePrefix === client.devicePrefix,
      );

    beforeEach(async () => {
      client = await fixture.addUser({ displayName: 'Sofia Rigou' });
      await fixture.admin.setUserActive(client, false);
      adminEmailCount = fixture.target.listEmails(fixture.admin.email).length;
    });

    it('is reported to the admin by email', async () => {
      await reportPendingCount(2);

      await fixture.waitForEmail(fixture.admin.email, adminEmailCount);

      expect(fixture.target.listEmails(fixture.admin.email)).toHaveLength(adminEmailCount + 1);
    });

    it('gives no notice when the count is 0', async () => {
      expect(await reportPendingCount(0)).toBe('403 access_revoked');
      expect(await pullNotices(fixture.admin)).toEqual([]);
    });

    it('gives one notice with the latest count', async () => {
      await reportPendingCount(2);
      await reportPendingCount(3);

      expect(await pullNotices(fixture.admin)).toMatchObject([
        { userName: 'Sofia Rigou', deviceName: 'Test phone', pendingCount: 3 },
      ]);
    });

    it('is not shown to an operator', async () => {
      await reportPendingCount(2);

      expect(await pullNotices(fixture.operator)).toEqual([]);
    });

    it('stays dismissed when the phone reports again', async () => {
      await reportPendingCount(2);
      const [{ id }] = await pullNotices(fixture.admin);

      await fixture.admin.http.delete(`/admin/notices/${id}`);
      await reportPendingCount(2);

      expect(await pullNotices(fixture.admin)).toEqual([]);
    });
  });

  describe('a producer import', () => {
    const uploadFile = (suffix, content = CSV_WITHOUT_STATUS) =>
      fixture.admin.uploadSpreadsheet(`/admin/producer-imports${suffix}`, content);

    beforeAll(() => fixture.target.setImportReport?.(IMPORT_REPORT));

    it('is previewed as a report', async () => {
      expect(await parseBody(importReportSchema, uploadFile('/preview'))).toEqual(IMPORT_REPORT);
    });

    it('is not saved without an answer for the missing VAT status', async () => {
      expect(await getOutcome(uploadFile(''))).toBe('422 import_vat_status_required');
    });

    it('refuses an unknown missingVatStatus', async () => {
      expect(await getOutcome(uploadFile('?missingVatStatus=exempt'))).toBe('400 invalid_input');
    });

    it('completes import_producers when saved', async () => {
      await uploadFile('?missingVatStatus=special', 'Name,VAT number\nNikos,123456783\n');

      expect(await pullSetupSteps()).toContain('import_producers');
    });
  });
});
