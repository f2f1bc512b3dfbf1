import assert from 'node:assert/strict';

import { waitUntil } from '../../dev/services/waitUntil.mjs';
import { selectOutboxItems } from '../../src/redux/selectors/outbox';
import { syncNow } from '../../src/redux/thunks/sync';
import { RECOVERY_TIMEOUT_MS } from './companyFactory';
import { createPhone } from './phone';

/**
 * @typedef {object} System
 * @property {import('./companyFactory').SimulatedCompany} company
 * @property {import('./phone').SimulatedPhone[]} phones
 * @property {(name: string) => void} countEvent
 * @property {() => Promise<void>} syncPhones Signs each phone in, empties its outbox and pulls.
 * @property {() => Promise<void>} converge Ends the phones' faults, and syncs until no work is left.
 * @property {() => Promise<void>} close
 */

const clearFaults = ({ clock, controls, network, storage }) => {
  network.setFaults([]);
  storage.setFaults([]);
  clock.setTime(Date.now());
  controls.setOnline(true);
};

const trySync = async (phone) => {
  if (!(await phone.ensureSignedIn())) return false;
  const { value: isUpToDate } = await phone.dispatch(syncNow());
  const items = selectOutboxItems(await phone.getState());
  const blockedItem = items.find(({ isBlocked }) => isBlocked);
  assert(
    !blockedItem,
    `An outbox item of kind=${blockedItem?.kind} is blocked: ${blockedItem?.lastError.message}`,
  );
  return isUpToDate && items.length === 0;
};

const syncCompletely = (phone) =>
  waitUntil(() => trySync(phone), {
    description: 'an empty outbox and a complete pull',
    timeoutMs: RECOVERY_TIMEOUT_MS,
  });

/**
 * @param {import('./companyFactory').SimulatedCompany} company
 * @param {(name: string) => void} countEvent
 * @returns {System} The company with a phone for each operator.
 */
export const openSystem = (company, countEvent) => {
  const phones = company.operators.map((operator) => createPhone(company, operator, countEvent));

  const syncPhones = async () => {
    const syncs = phones.map(syncCompletely);
    // A sync that outlived a failed one would start its app again after `close`.
    await Promise.allSettled(syncs);
    await Promise.all(syncs);
  };

  const converge = async () => {
    phones.forEach(clearFaults);
    await syncPhones();
    await company.waitForJobs();
    await syncPhones();
  };

  const close = async () => {
    phones.forEach((phone) => phone.terminateApp());
    await Promise.all(phones.map(({ network }) => network.waitForResponses()));
  };

  return { company, phones, countEvent, syncPhones, converge, close };
};
