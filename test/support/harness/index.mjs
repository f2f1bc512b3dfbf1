export { findOneTimeCode } from '../../../dev/api/accounts.mjs';
export { buildServer } from '../../../dev/services/server.mjs';
export { waitUntil } from '../../../dev/services/waitUntil.mjs';
export { startBackend } from './backend.mjs';
export { launchBrowser } from './browser.mjs';
export { createCompany } from './company.mjs';
export { openPhone } from './phone.mjs';
export { startPreview } from './preview.mjs';
