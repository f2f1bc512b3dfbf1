export { buildExport, EXPORT_FORMATS, XLSX_MIME_TYPE } from './buildExport';
export { assertRowCountIsAllowed } from './rowLimit';
