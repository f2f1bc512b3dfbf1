import { selectServerUrl } from '../../../redux/selectors/session';
import { getScopeId } from '../../../storage/stateStorage';

/**
 * False once the address has changed since the last session, whose data is still the loaded one.
 * @type {(state: import('../../../redux/rootReducer').RootState) => boolean}
 */
export const selectIsDataOfCurrentServer = (state) =>
  state.session.scopeId === getScopeId(selectServerUrl(state), state.company?.id);
