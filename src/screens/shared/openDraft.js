import { CommonActions } from '@react-navigation/native';

/**
 * Replaces every screen above the tabs, so that Back cannot return into a finished flow.
 * @param {import('@react-navigation/native').NavigationProp<object>} navigation
 * @param {{name: string, params: object}[]} routes
 */
export const replaceScreensAboveTabs = (navigation, routes) => {
  const stackNavigation = navigation.getParent() ?? navigation;
  const [tabsRoute] = stackNavigation.getState().routes;
  stackNavigation.dispatch(
    CommonActions.reset({ index: routes.length, routes: [tabsRoute, ...routes] }),
  );
};

/**
 * Continues a draft where the operator left it.
 * @param {import('@react-navigation/native').NavigationProp<object>} navigation
 * @param {import('../../redux/draftModel').Draft} draft
 */
export const openDraft = (navigation, { id, step }) => {
  const name = step === 'weighing' ? 'Weighing' : 'NewReceipt';
  replaceScreensAboveTabs(navigation, [{ name, params: { draftId: id } }]);
};
