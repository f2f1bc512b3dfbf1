export const ROLE_ICONS = {
  operator: 'scale',
  admin: 'shield-account-outline',
  accountant: 'calculator-variant-outline',
};
