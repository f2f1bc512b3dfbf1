export { buildExport, EXPORT_FORMATS } from './buildExport';
export { assertRowCountIsAllowed } from './rowLimit';
