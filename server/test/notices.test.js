import { getOutcome } from './support/apiClient.js';
import { runConcurrently } from './support/fixtures.js';
import { setUpHarness } from './support/harness.js';

const harness = setUpHarness();
let company;
let admin;
let secondAdmin;
let operator;

beforeAll(async () => {
  company = await harness.createCompany();
  ({ admin } = company);
  secondAdmin = await company.addUser({ role: 'admin' });
});

beforeEach(async () => {
  operator = await company.addUser();
  await admin.setUserActive(operator, false).expect(200);
});

const reportPendingCount = (count) =>
  getOutcome(operator.get('/sync').set('X-Pending-Count', String(count)));

const listNotices = async () => {
  const { notices } = await admin.getSyncPage();
  return notices.filter(({ devicePrefix }) => devicePrefix === operator.devicePrefix);
};

const listEmails = async ({ email }) => {
  await harness.waitForJobs();
  const { emails } = harness.getMailbox(email);
  return emails.filter(({ text }) => text.includes(`Number prefix: ${operator.devicePrefix}`));
};

const dismissNotice = async () => {
  const [{ id }] = await listNotices();
  await admin.request('delete', `/admin/notices/${id}`).expect(204);
};

it('tells the admin how many records remain on which phone', async () => {
  await reportPendingCount(3);

  expect(await listNotices()).toMatchObject([
    { userName: 'Maria Lekka', deviceName: 'Galaxy A15', pendingCount: 3 },
  ]);
});

it('keeps one notice with the latest count', async () => {
  await reportPendingCount(3);

  await reportPendingCount(4);

  expect(await listNotices()).toMatchObject([{ pendingCount: 4 }]);
});

it('emails each admin once, however many requests report', async () => {
  await runConcurrently(4, () => reportPendingCount(3));

  expect(await listEmails(admin)).toHaveLength(1);
  expect(await listEmails(secondAdmin)).toHaveLength(1);
});

it.each([0, -1, 1.5, 'many', 1e12])('revokes without a notice for the count %p', async (count) => {
  expect(await reportPendingCount(count)).toBe('403 access_revoked');
  expect(await listNotices()).toEqual([]);
});

it('creates no notice for an active user', async () => {
  await admin.setUserActive(operator, true).expect(200);

  await reportPendingCount(3);

  expect(await listNotices()).toEqual([]);
});

it('shows notices only to admins', async () => {
  await reportPendingCount(3);
  const accountant = await company.addUser({ role: 'accountant' });

  expect((await accountant.getSyncPage()).notices).toEqual([]);
});

it('keeps a notice dismissed when the phone reports again', async () => {
  await reportPendingCount(3);
  await dismissNotice();

  await reportPendingCount(3);

  expect(await listNotices()).toEqual([]);
});

it('creates a new notice for a later revocation', async () => {
  await reportPendingCount(3);
  await dismissNotice();
  await admin.setUserActive(operator, true).expect(200);
  await admin.setUserActive(operator, false).expect(200);

  await reportPendingCount(1);

  expect(await listNotices()).toMatchObject([{ pendingCount: 1 }]);
});
