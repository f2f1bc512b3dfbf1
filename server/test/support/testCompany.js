import { getBody } from './apiClient.js';
import { buildReceiptInput, createEmailAddress, extractOneTimeCode } from './fixtures.js';

/** A company with a signed-in admin and the default products. */
export class TestCompany {
  /**
   * @param {ReturnType<typeof import('./harness.js').setUpHarness>} harness
   * @param {import('./apiClient.js').ApiClient} admin
   * @param {import('@kantari/core').Product[]} products
   */
  constructor(harness, admin, products) {
    this.harness = harness;
    this.id = admin.user.companyId;
    this.admin = admin;
    this.products = products;
  }

  /**
   * @param {object} [overrides] Fields of the invitation.
   * @returns {Promise<{user: object, email: string, code: string}>}
   */
  async inviteUser(overrides) {
    const input = { email: createEmailAddress(), displayName: 'Maria Lekka', role: 'operator' };
    const { email } = Object.assign(input, overrides);
    const mailbox = this.harness.getMailbox(email);
    const expectedCount = mailbox.emails.length + 1;
    const user = await getBody(this.admin.post('/admin/operators', input));
    const emails = await mailbox.waitForEmails(expectedCount);
    return { user, email, code: extractOneTimeCode(emails.at(-1).text) };
  }

  /**
   * @param {object} [overrides] Fields of the invitation.
   * @returns {Promise<import('./apiClient.js').ApiClient>} A new user, signed in on a new phone.
   */
  async addUser(overrides) {
    return this.harness.createClient().activate(await this.inviteUser(overrides));
  }

  /**
   * @param {object} [overrides] Without a `producerId`, a producer is added.
   * @returns {Promise<import('@kantari/core').ReceiptInput>} By the admin, 500 kg net by default.
   */
  async buildReceiptInput(overrides = {}) {
    return buildReceiptInput({
      producerId: overrides.producerId ?? (await this.admin.addProducer()).id,
      productId: this.products[0].id,
      operatorUid: this.admin.user.uid,
      ...overrides,
    });
  }

  /**
   * @param {object} [overrides] As for `buildReceiptInput`.
   * @returns {Promise<import('@kantari/core').Receipt>}
   */
  async issueReceipt(overrides) {
    return this.admin.postForReceipt('/receipts', await this.buildReceiptInput(overrides));
  }
}
