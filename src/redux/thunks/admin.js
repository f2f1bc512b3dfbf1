import { noticeDismissed } from '../slices/lastPull';
import { receiveRecords } from './records';

/** @import { User } from '@kantari/core' */
/** @import { Body } from '../../api/apiClient' */
/** @import { Thunk } from '../store' */

// Admin changes affect every phone, so they go straight to the server and need a connection.

/**
 * @param {Body<'/admin/company', 'put'>} input
 * @returns {Thunk}
 */
export const saveCompany =
  (input) =>
  async (dispatch, getState, { api }) =>
    dispatch(receiveRecords({ company: await api.updateCompany(input) }));

/**
 * @param {string[]} steps
 * @returns {Thunk}
 */
export const completeSetupSteps =
  (steps) =>
  async (dispatch, getState, { api }) =>
    dispatch(receiveRecords({ company: await api.completeSetupSteps({ steps }) }));

/**
 * @param {string} productId A new UUID creates the product.
 * @param {Body<'/admin/products/{id}', 'put'>} input
 * @returns {Thunk}
 */
export const saveProduct =
  (productId, input) =>
  async (dispatch, getState, { api }) =>
    dispatch(receiveRecords({ products: [await api.saveProduct(productId, input)] }));

/** @returns {Thunk<User[]>} */
export const loadUsers =
  () =>
  async (dispatch, getState, { api }) =>
    (await api.listUsers()).users;

/**
 * @param {Body<'/admin/operators'>} input
 * @returns {Thunk<User>}
 */
export const inviteUser =
  (input) =>
  async (dispatch, getState, { api, syncRunner }) => {
    const user = await api.inviteUser(input);
    // The invitation completes a setup step of the company.
    syncRunner.requestRun();
    return user;
  };

/**
 * @param {string} uid
 * @param {boolean} active
 * @returns {Thunk<User>}
 */
export const setUserActive =
  (uid, active) =>
  (dispatch, getState, { api }) =>
    api.updateUser(uid, { active });

/**
 * @param {string} noticeId
 * @returns {Thunk}
 */
export const dismissNotice =
  (noticeId) =>
  async (dispatch, getState, { api, commit }) => {
    await api.dismissNotice(noticeId);
    await commit(noticeDismissed(noticeId));
  };
