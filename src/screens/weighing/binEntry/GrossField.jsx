import { getDecimalSeparator } from '@kantari/core';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { AppText } from '../../../components';
import { colors } from '../../../themes';
import { useTranslation } from '../../../translations';
import { useIsCompact } from '../../../utils/useIsCompact';

const MAX_DISPLAY_LENGTH = 5;
const MAX_HEADLINE_LENGTH = 7;

const getTextVariant = (text, isCompact) => {
  if (text.length > MAX_HEADLINE_LENGTH) return 'largeTitle';
  return isCompact || text.length > MAX_DISPLAY_LENGTH ? 'headline' : 'display';
};

/**
 * The gross weight, which the keypad edits while the field is active.
 * @param {object} props
 * @param {string} props.text With a decimal point.
 * @param {string} props.readStatus
 * @param {boolean} props.isActive
 * @param {boolean} props.isHighlighted
 * @param {() => void} props.onPress
 * @returns {import('react').ReactNode}
 */
const GrossField = ({ text, readStatus, isActive, isHighlighted, onPress }) => {
  const { t, language } = useTranslation();
  const isCompact = useIsCompact();
  const localText = text.replace('.', getDecimalSeparator(language));
  const plainClassName = isActive ? 'border-text bg-white' : 'border-divider bg-muted';

  return (
    <Pressable
      role="button"
      aria-label={t('common.gross')}
      accessibilityState={{ selected: isActive }}
      accessibilityValue={{ text: localText }}
      onPress={onPress}
      className={`flex-1 rounded-md border-2 px-3 pt-1 active:opacity-70 ${isHighlighted ? 'border-warning bg-warningSurface' : plainClassName}`}
    >
      <AppText variant="caption" weight="bold" color={isHighlighted ? 'warning' : 'textSecondary'}>
        {t('common.gross')}
      </AppText>
      <View className="grow flex-row items-center justify-end gap-1">
        {text === '' && readStatus === 'reading' && (
          <ActivityIndicator aria-hidden color={colors.textSecondary} />
        )}
        {text === '' && readStatus === 'pending' && (
          <AppText color="textSecondary" numberOfLines={1} className="shrink">
            {t('weighing.readPending')}
          </AppText>
        )}
        <AppText variant={getTextVariant(text, isCompact)} allowFontScaling={false}>
          {localText}
        </AppText>
        <View className={`h-8 w-0.5 ${isActive ? 'bg-primary' : 'bg-transparent'}`} />
        <AppText variant="value" className="pt-3">
          {t('common.kg')}
        </AppText>
      </View>
    </Pressable>
  );
};

export default GrossField;
