import { randomUUID } from 'node:crypto';

import { ROLES, userSchema } from '@kantari/core';

import { waitUntil } from '../../../dev/services/waitUntil.mjs';
import { buildProducerFields, buildReceiptInput } from '../../fakeApi/builders.mjs';
import { Client, parseBody } from './client';
import { startFakeApi, startRealServer } from './targets';

/** A company whose `admin`, `operator` and `accountant` are signed-in clients. */
class CompanyFixture {
  producerCount = 0;

  async initialize(target) {
    const { company, products, ...logins } = await target.createCompany();
    Object.assign(this, { target, company, products });
    for (const role of ROLES) this[role] = await this.createClient().logIn(logins[role]);
    return this;
  }

  createOtherCompany() {
    return new CompanyFixture().initialize(this.target);
  }

  createClient() {
    return new Client(this.target);
  }

  waitForEmail(address, index = 0) {
    return waitUntil(() => this.target.listEmails(address)[index], {
      description: `email ${index} to ${address}`,
    });
  }

  async inviteUser({ email = `${randomUUID()}@example.com`, ...overrides } = {}) {
    const emailIndex = this.target.listEmails(email).length;
    const input = { email, displayName: 'Sofia Rigou', role: 'operator', ...overrides };
    const user = await parseBody(userSchema, this.admin.http.post('/admin/operators', input));
    const code = this.target.getOneTimeCode(await this.waitForEmail(email, emailIndex));
    return { user, email, code, password: randomUUID() };
  }

  async addUser(overrides) {
    return this.createClient().activate(await this.inviteUser(overrides));
  }

  buildProducerFields(overrides) {
    this.producerCount += 1;
    return buildProducerFields(
      { email: `${randomUUID()}@example.com`, ...overrides },
      this.producerCount,
    );
  }

  async addProducer(overrides) {
    const fields = this.buildProducerFields(overrides);
    return (await this.operator.changeProducer('create', randomUUID(), fields))[0];
  }

  // By default one bin of 420 kg gross in 10 crates of 2 kg, for a new producer.
  async buildReceiptInput(overrides = {}) {
    return buildReceiptInput({
      company: this.company,
      product: this.products[0],
      producer: overrides.producer ?? (await this.addProducer()),
      operator: this.operator.user,
      issuedAt: '2026-11-16T08:42:00.000Z',
      ...overrides,
    });
  }

  async issueReceipt(overrides) {
    return this.operator.postForReceipt('/receipts', await this.buildReceiptInput(overrides));
  }
}

/**
 * Defines the same tests for the fake API and for the real server. They share one company.
 * @param {string} title
 * @param {(fixture: CompanyFixture) => void} defineTests
 */
export const describeContract = (title, defineTests) => {
  describe.each([
    ['fake API', startFakeApi],
    ['real server', startRealServer],
  ])(`${title} on the %s`, (_, startTarget) => {
    const fixture = new CompanyFixture();
    let target;

    beforeAll(async () => {
      target = await startTarget();
      await fixture.initialize(target);
    });
    afterAll(() => target?.stop?.());

    defineTests(fixture);
  });
};
