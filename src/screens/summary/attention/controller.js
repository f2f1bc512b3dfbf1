import { SETUP_STEPS } from '@kantari/core';

import { selectOpenDrafts } from '../../../redux/selectors/drafts';
import { selectCompany, selectHasPermission } from '../../../redux/selectors/session';
import { selectNotices } from '../../../redux/selectors/sync';

/**
 * @param {object} state
 * @returns {boolean} Whether a notice, the setup checklist or a draft precedes the receipts.
 */
export const selectHasHeaderItems = (state) =>
  selectNotices(state).length > 0 ||
  (selectHasPermission(state, 'administer') &&
    selectCompany(state).completedSetupSteps.length < SETUP_STEPS.length) ||
  (selectHasPermission(state, 'weigh') && selectOpenDrafts(state).length > 0);
