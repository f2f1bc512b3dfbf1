import { Pressable, View } from 'react-native';

import { AppText, IconButton, RowText } from '../../../components';
import { useFormat, useTranslation } from '../../../translations';
import { useIsCompact } from '../../../utils/useIsCompact';

/**
 * The crate count: stepped with its buttons, or typed on the keypad while it is active.
 * @param {object} props
 * @param {string} props.text
 * @param {number} props.crateWeightKg
 * @param {boolean} props.isActive
 * @param {() => void} props.onPress
 * @param {(count: number) => void} props.onAdd
 * @returns {import('react').ReactNode}
 */
const CratesField = ({ text, crateWeightKg, isActive, onPress, onAdd }) => {
  const { t } = useTranslation();
  const { formatKg } = useFormat();
  const heightClassName = useIsCompact() ? 'min-h-12' : 'min-h-14';

  return (
    <View className="flex-row items-center gap-2">
      <RowText
        title={t('weighing.crates')}
        detail={t('weighing.crateWeightEach', { weight: formatKg(crateWeightKg) })}
      />
      <View className={`flex-row gap-2 ${heightClassName}`}>
        <IconButton
          variant="tonal"
          icon="minus"
          label={t('weighing.oneCrateFewer')}
          onPress={() => onAdd(-1)}
          className="w-14"
        />
        <Pressable
          role="button"
          aria-label={t('weighing.crates')}
          accessibilityState={{ selected: isActive }}
          accessibilityValue={{ text }}
          onPress={onPress}
          className={`min-w-[76px] flex-row items-center justify-center gap-1 rounded-md px-1 active:opacity-70 ${isActive ? 'border-2 border-text' : 'border border-outline'}`}
        >
          <AppText variant="largeTitle" tabular>
            {text}
          </AppText>
          {isActive && <View className="h-7 w-0.5 bg-primary" />}
        </Pressable>
        <IconButton
          variant="tonal"
          icon="plus"
          label={t('weighing.oneCrateMore')}
          onPress={() => onAdd(1)}
          className="w-14"
        />
      </View>
    </View>
  );
};

export default CratesField;
