import { AppError } from '../utils/AppError';

/** @import { Receipt } from '@kantari/core' */

/**
 * @typedef {object} ReceiptStorage
 * @property {(scopeId: string, receiptIds: string[]) => Promise<(Receipt | null)[]>} readReceipts
 * @property {(scopeId: string, receipts: Receipt[]) => Promise<void>} writeReceipts
 */

/**
 * Holds each receipt whole, as the server last sent it. It is a database of its own, so that
 * start-up does not list a season's keys.
 * @param {import('../adapters/types').Adapters['openStorage']} openStorage
 * @returns {ReceiptStorage}
 */
export const createReceiptStorage = (openStorage) => {
  const storage = openStorage('kantari-receipts');

  const readReceipts = async (scopeId, receiptIds) => {
    const keys = receiptIds.map((receiptId) => `${scopeId}/${receiptId}`);
    const rows = await storage.getMany(keys);
    return keys.map((key) => (rows[key] ? JSON.parse(rows[key]) : null));
  };

  const writeReceipts = async (scopeId, receipts) => {
    if (receipts.length === 0) return;
    const rows = receipts.map((receipt) => [`${scopeId}/${receipt.id}`, JSON.stringify(receipt)]);
    try {
      await storage.setMany(Object.fromEntries(rows));
    } catch (cause) {
      throw new AppError('storage_write_failed', `Writing ${rows.length} receipts failed`, {
        cause,
      });
    }
  };

  return { readReceipts, writeReceipts };
};
