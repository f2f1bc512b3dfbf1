import {
  companySchema,
  importReportSchema,
  photoUploadResultSchema,
  producerChangeResultSchema,
  productSchema,
  readingSchema,
  receiptSchema,
  sessionSchema,
  syncPageSchema,
  userSchema,
} from '@kantari/core';
import * as z from 'zod';

/** @import { paths } from './schema' */
/** @import { UploadPart } from '../adapters/types' */

/**
 * @template {keyof paths} Path
 * @template {'post' | 'put' | 'patch'} [Method='post']
 * @typedef {paths[Path][Method]['requestBody']['content']['application/json']} Body
 */

/**
 * @template {keyof paths} Path
 * @template {'get' | 'post' | 'put' | 'patch'} [Method='post']
 * @typedef {Promise<paths[Path][Method]['responses'][200]['content']['application/json']>} Result
 */

/**
 * @typedef {object} ApiClient
 * @property {(serverUrl: string) => Result<'/health', 'get'>} checkHealth
 * @property {(body: Body<'/auth/login'>) => Result<'/auth/login'>} logIn
 * @property {(body: Body<'/auth/activate'>) => Result<'/auth/activate'>} activateAccount
 * @property {(body: Body<'/auth/password'>) => Promise<void>} changePassword
 * @property {(token: string) => Promise<void>} logOut
 * @property {(since: number) => Result<'/sync', 'get'>} getSyncPage
 * @property {(body: Body<'/producers'>) => Result<'/producers'>} changeProducer
 * @property {(body: Body<'/receipts'>) => Result<'/receipts'>} createReceipt
 * @property {(body: Body<'/corrections'>) => Result<'/corrections'>} createCorrection
 * @property {(id: string, body: Body<'/receipts/{id}/resend'>) => Result<'/receipts/{id}/resend'>} resendReceipt
 * @property {(id: string, body: Body<'/receipts/{id}/review'>) => Result<'/receipts/{id}/review'>} reviewReceipt
 * @property {(id: string, body: Body<'/receipts/{id}/share'>) => Result<'/receipts/{id}/share'>} reportShare
 * @property {(id: string, body: Body<'/receipts/{id}/lost-photo'>) => Result<'/receipts/{id}/lost-photo'>} reportLostPhoto
 * @property {(id: string, photo: UploadPart) => Result<'/weighings/{id}/photo'>} uploadPhoto
 * @property {(id: string, body: Body<'/weighings/{id}/read'>) => Result<'/weighings/{id}/read'>} readPhoto
 * @property {(checksum: string) => Promise<ArrayBuffer>} downloadPhoto
 * @property {(body: Body<'/admin/company', 'put'>) => Result<'/admin/company', 'put'>} updateCompany
 * @property {(body: Body<'/admin/company/setup-steps'>) => Result<'/admin/company/setup-steps'>} completeSetupSteps
 * @property {(id: string, body: Body<'/admin/products/{id}', 'put'>) => Result<'/admin/products/{id}', 'put'>} saveProduct
 * @property {() => Result<'/admin/operators', 'get'>} listUsers
 * @property {(body: Body<'/admin/operators'>) => Result<'/admin/operators'>} inviteUser
 * @property {(uid: string, body: Body<'/admin/operators/{uid}', 'patch'>) => Result<'/admin/operators/{uid}', 'patch'>} updateUser
 * @property {(id: string) => Promise<void>} dismissNotice
 * @property {(file: UploadPart, params: object) => Result<'/admin/producer-imports/preview'>} previewImport
 * @property {(file: UploadPart, params: object) => Result<'/admin/producer-imports'>} importProducers
 */

// A file of 5 MB has to be uploaded, and up to 20,000 rows checked.
const IMPORT_TIMEOUT_MS = 60_000;

const healthSchema = z.object({ status: z.literal('ok') });
const userListSchema = z.object({ users: z.array(userSchema) });

// Validating each record of a season would dominate the first sync. The envelope is enough to tell
// the server's response from a proxy's.
const syncEnvelopeSchema = syncPageSchema.extend({
  producers: z.array(z.unknown()),
  receipts: z.array(z.unknown()),
});

const jpegSchema = z.custom((body) => {
  const bytes = new Uint8Array(body);
  return bytes[0] === 0xff && bytes[1] === 0xd8;
});

const createUploadConfig = (url, fieldName, uploadPart) => {
  const data = new FormData();
  data.append(fieldName, uploadPart);
  // Without this header, axios labels React Native's FormData as URL-encoded.
  return { method: 'post', url, data, headers: { 'Content-Type': 'multipart/form-data' } };
};

/**
 * @param {import('./httpClient').HttpClient} httpClient
 * @returns {ApiClient}
 */
export const createApiClient = ({ sendRequest }) => {
  const sendPost = (url, data, schema) => sendRequest({ method: 'post', url, data }, schema);
  const sendPut = (url, data, schema) => sendRequest({ method: 'put', url, data }, schema);
  const sendImport = (url, file, params) =>
    sendRequest(
      { ...createUploadConfig(url, 'file', file), params, timeout: IMPORT_TIMEOUT_MS },
      importReportSchema,
    );

  return {
    checkHealth: (serverUrl) => sendRequest({ baseURL: serverUrl, url: '/health' }, healthSchema),
    logIn: (body) => sendPost('/auth/login', body, sessionSchema),
    activateAccount: (body) => sendPost('/auth/activate', body, sessionSchema),
    changePassword: (body) => sendPost('/auth/password', body),
    logOut: (token) =>
      sendRequest({
        method: 'post',
        url: '/auth/logout',
        headers: { Authorization: `Bearer ${token}` },
      }),

    getSyncPage: (since) => sendRequest({ url: '/sync', params: { since } }, syncEnvelopeSchema),
    changeProducer: (body) => sendPost('/producers', body, producerChangeResultSchema),
    createReceipt: (body) => sendPost('/receipts', body, receiptSchema),
    createCorrection: (body) => sendPost('/corrections', body, receiptSchema),
    resendReceipt: (id, body) => sendPost(`/receipts/${id}/resend`, body, receiptSchema),
    reviewReceipt: (id, body) => sendPost(`/receipts/${id}/review`, body, receiptSchema),
    reportShare: (id, body) => sendPost(`/receipts/${id}/share`, body, receiptSchema),
    reportLostPhoto: (id, body) => sendPost(`/receipts/${id}/lost-photo`, body, receiptSchema),

    uploadPhoto: (id, photo) =>
      sendRequest(
        createUploadConfig(`/weighings/${id}/photo`, 'photo', photo),
        photoUploadResultSchema,
      ),
    readPhoto: (id, body) => sendPost(`/weighings/${id}/read`, body, readingSchema),
    downloadPhoto: (checksum) =>
      sendRequest({ url: `/photos/${checksum}`, responseType: 'arraybuffer' }, jpegSchema),

    updateCompany: (body) => sendPut('/admin/company', body, companySchema),
    completeSetupSteps: (body) => sendPost('/admin/company/setup-steps', body, companySchema),
    saveProduct: (id, body) => sendPut(`/admin/products/${id}`, body, productSchema),
    listUsers: () => sendRequest({ url: '/admin/operators' }, userListSchema),
    inviteUser: (body) => sendPost('/admin/operators', body, userSchema),
    updateUser: (uid, data) =>
      sendRequest({ method: 'patch', url: `/admin/operators/${uid}`, data }, userSchema),
    dismissNotice: (id) => sendRequest({ method: 'delete', url: `/admin/notices/${id}` }),
    previewImport: (file, params) => sendImport('/admin/producer-imports/preview', file, params),
    importProducers: (file, params) => sendImport('/admin/producer-imports', file, params),
  };
};
