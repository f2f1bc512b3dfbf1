import { hasPermission } from '../src/index.js';

describe('hasPermission', () => {
  it.each([
    ['operator', ['view', 'weigh']],
    ['accountant', ['view', 'export']],
    ['admin', ['view', 'weigh', 'export', 'administer']],
    [undefined, []],
  ])('grants the role %s exactly %j', (role, expectedPermissions) => {
    const permissions = ['view', 'weigh', 'export', 'administer'];

    expect(permissions.filter((name) => hasPermission(role, name))).toEqual(expectedPermissions);
  });
});
