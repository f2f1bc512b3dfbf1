import { getReceiptNumber } from '@kantari/core';

import { DEMO_LOGINS } from '../../../dev/demoLogins.mjs';

const WIDTHS_BY_VARIANT = { phone: 360, desktop: 720 };

const selectMessages = ({ messages, receipts }) => {
  const findReceiptMessage = (isMatch) => {
    const receiptNumber = getReceiptNumber(receipts.find(isMatch));
    return messages.findLast(({ subject }) => subject.includes(receiptNumber));
  };
  const findMessageTo = ({ email }) =>
    messages.find(({ recipients }) => recipients.includes(email));

  return {
    receipt: findReceiptMessage(({ revision, sentAt }) => revision === 1 && sentAt),
    'receipt-revised': findReceiptMessage(({ revision, isVoid }) => revision > 1 && !isVoid),
    'receipt-void': findReceiptMessage(({ isVoid }) => isVoid),
    invitation: findMessageTo(DEMO_LOGINS.operator),
    revocation: findMessageTo(DEMO_LOGINS.admin),
  };
};

/**
 * Captures one email of each kind that the server sent while the demo data was added.
 * @param {import('../captureArea.mjs').Session} session
 * @returns {Promise<void>}
 */
export const captureEmails = async (session) => {
  const page = await session.browser.newPage();
  for (const [stateName, { html }] of Object.entries(selectMessages(session))) {
    await page.setContent(html);
    for (const [variant, width] of Object.entries(WIDTHS_BY_VARIANT)) {
      await page.setViewportSize({ width, height: 640 });
      const contentWidth = await page.evaluate(() => document.documentElement.scrollWidth);
      await session.savePicture({
        stateName,
        variant,
        content: await page.screenshot({ fullPage: true }),
        defects: contentWidth > width ? [`outside the viewport: width=${contentWidth}`] : [],
      });
    }
  }
  await page.close();
};
