import pg from 'pg';

import { Device } from '../auth/device.model.js';
import { LoginFailure } from '../auth/loginFailure.model.js';
import { Session } from '../auth/session.model.js';
import { Company } from '../companies/company.model.js';
import { Notice } from '../notices/notice.model.js';
import { Photo } from '../photos/photo.model.js';
import { Producer } from '../producers/producer.model.js';
import { Product } from '../products/product.model.js';
import { ProductSize } from '../products/productSize.model.js';
import { Correction } from '../receipts/correction.model.js';
import { Receipt } from '../receipts/receipt.model.js';
import { Resend } from '../receipts/resend.model.js';
import { Weighing } from '../receipts/weighing.model.js';
import { User } from '../users/user.model.js';

/** Options of the pg driver that turn a silent network failure into an error. */
export const CONNECTION_TIMEOUTS = {
  keepAlive: true,
  connectionTimeoutMillis: 10_000,
  query_timeout: 30_000,
  // Releases the company lock of a process that hangs or loses its network in a transaction.
  idle_in_transaction_session_timeout: 30_000,
};

// Sequelize adds its error listener a tick after a client has connected. An error within that tick
// would end the process; with this listener, it only fails the client's first query.
class Client extends pg.Client {
  constructor(config) {
    super(config);
    this.on('error', () => {});
  }
}

/** @returns {import('sequelize-typescript').SequelizeOptions} */
export const createSequelizeOptions = () => ({
  dialect: 'postgres',
  dialectModule: { ...pg, Client },
  dialectOptions: { ...CONNECTION_TIMEOUTS, application_name: 'kantari' },
  pool: { max: 10, acquire: 15_000, idle: 60_000 },
  define: { underscored: true, timestamps: false },
  logging: false,
  models: [
    Company,
    User,
    Device,
    Session,
    LoginFailure,
    Notice,
    Product,
    ProductSize,
    Producer,
    Receipt,
    Weighing,
    Correction,
    Resend,
    Photo,
  ],
});
