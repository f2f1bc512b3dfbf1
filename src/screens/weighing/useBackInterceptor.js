import { useNavigation, usePreventRemove } from '@react-navigation/native';

// Android's back button and `goBack` dispatch GO_BACK, and the iOS swipe dispatches POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Calls `onBack` in place of going back. Any other navigation, such as `popTo`, proceeds.
 * @param {() => void} onBack
 */
export const useBackInterceptor = (onBack) => {
  const navigation = useNavigation();

  usePreventRemove(true, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });
};
