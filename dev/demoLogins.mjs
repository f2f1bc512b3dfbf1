/** The password of every demo login. The accounts exist only in a seeded development database. */
export const DEMO_PASSWORD = 'olive-harvest';

/**
 * @typedef {object} DemoLogin
 * @property {string} label What the account demonstrates.
 * @property {string} email
 * @property {string} displayName
 * @property {'operator' | 'admin' | 'accountant'} role
 */

/** @type {Record<string, DemoLogin>} */
export const DEMO_LOGINS = {
  operator: {
    label: 'Operator',
    email: 'operator@mill.example',
    displayName: 'Νίκος Σταθάκης',
    role: 'operator',
  },
  admin: {
    label: 'Admin',
    email: 'admin@mill.example',
    displayName: 'Μαρία Καραλή',
    role: 'admin',
  },
  accountant: {
    label: 'Accountant',
    email: 'accountant@mill.example',
    displayName: 'Ελένη Ζαφειρίου',
    role: 'accountant',
  },
  disabledOperator: {
    label: 'Disabled operator',
    email: 'disabled@mill.example',
    displayName: 'Θανάσης Μπέκας',
    role: 'operator',
  },
  emptyCompanyAdmin: {
    label: 'Admin of an empty company',
    email: 'admin@empty.example',
    displayName: 'Άννα Δημητρίου',
    role: 'admin',
  },
};
