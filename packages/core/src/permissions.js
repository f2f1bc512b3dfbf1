/** The roles that hold each permission. */
export const ROLES_BY_PERMISSION = {
  view: ['operator', 'admin', 'accountant'],
  weigh: ['operator', 'admin'],
  export: ['admin', 'accountant'],
  administer: ['admin'],
};

/**
 * @param {string | undefined} role
 * @param {keyof typeof ROLES_BY_PERMISSION} permission
 * @returns {boolean}
 */
export const hasPermission = (role, permission) => ROLES_BY_PERMISSION[permission].includes(role);
