import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';

import { selectHasPermission } from '../redux/selectors/session';
import { recoverCapture } from '../redux/thunks/capture';
import { useErrorToast } from '../screens/shared/hooks/useErrorToast';
import { openDraft } from '../screens/shared/openDraft';

/** Returns to the draft that was being photographed when the system terminated the app. */
export const useCaptureRecovery = () => {
  const navigation = useNavigation();
  const store = useStore();
  const withErrorToast = useErrorToast();

  const resumeCapture = useEffectEvent(
    withErrorToast(async () => {
      if (!selectHasPermission(store.getState(), 'weigh')) return;
      const draft = await store.dispatch(recoverCapture());
      if (draft) openDraft(navigation, draft);
    }),
  );

  useEffect(() => {
    resumeCapture();
  }, []);
};
