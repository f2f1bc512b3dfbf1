import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { AppText, Button, TextScaleLimit } from '../../../components';
import { useTranslation } from '../../../translations';

const UNDO_TIMEOUT_MS = 15_000;

/**
 * Offers to undo the last change of a bin, until it times out.
 * @param {{undo: import('../../../redux/draftModel').Draft['undo'], onUndo: () => unknown, onTimeout: () => unknown}} props
 * @returns {import('react').ReactNode}
 */
const UndoBar = ({ undo, onUndo, onTimeout }) => {
  const { t } = useTranslation();

  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    const timerId = setTimeout(() => handleTimeout(), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timerId);
  }, [undo]);

  return (
    <TextScaleLimit>
      <View className="flex-row items-center gap-3 bg-card px-5">
        <AppText weight="semibold" aria-live="polite" className="flex-1">
          {t(`weighing.undoable.${undo.kind}`, { number: undo.index + 1 })}
        </AppText>
        <Button variant="link" icon="undo" label={t('weighing.undo')} onPress={onUndo} />
      </View>
    </TextScaleLimit>
  );
};

export default UndoBar;
