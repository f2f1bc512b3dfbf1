import { toTimestamp } from '../database/columns.js';
import { Notice } from './notice.model.js';

/**
 * @param {import('../database/transactions.service.js').ReadContext} context
 * @param {import('sequelize').WhereOptions} where
 * @returns {Promise<import('@kantari/core').Notice[]>}
 */
export const findNotices = async ({ companyId, transaction }, where) => {
  const notices = await Notice.findAll({
    where: { ...where, companyId },
    include: [
      { association: 'user', attributes: ['displayName'] },
      { association: 'device', attributes: ['name', 'prefix'] },
    ],
    order: ['createdAt'],
    transaction,
  });
  return notices.map(({ id, user, device, pendingCount, createdAt }) => ({
    id,
    userName: user.displayName,
    deviceName: device.name,
    devicePrefix: device.prefix,
    pendingCount,
    createdAt: toTimestamp(createdAt),
  }));
};
