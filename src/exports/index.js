export { buildExport, EXPORT_FORMATS } from './buildExport';
