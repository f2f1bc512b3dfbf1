export const ROLE_ICONS = {
  operator: 'scale-balance',
  admin: 'shield-account-outline',
  accountant: 'calculator-variant-outline',
};
