import { getDecimalSeparator } from '@kantari/core';
import { Pressable, View } from 'react-native';

import { AppText, Icon } from '../../../components';
import { useTranslation } from '../../../translations';
import { useIsCompact } from '../../../utils/useIsCompact';
import { BACKSPACE_KEY, DECIMAL_KEY } from './keypadInput';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [DECIMAL_KEY, '0', BACKSPACE_KEY],
];

/**
 * Keys that are 48 to 72 points high, as the screen's height allows.
 * @param {{isDecimalEnabled: boolean, onPressKey: (key: string) => void}} props
 * @returns {import('react').ReactNode}
 */
const Keypad = ({ isDecimalEnabled, onPressKey }) => {
  const { t, language } = useTranslation();
  const gapClassName = useIsCompact() ? 'gap-1' : 'gap-1.5';
  const labels = {
    [DECIMAL_KEY]: t('weighing.decimalKey'),
    [BACKSPACE_KEY]: t('weighing.backspaceKey'),
  };

  const renderKey = (key) => {
    const isDisabled = key === DECIMAL_KEY && !isDecimalEnabled;
    return (
      <Pressable
        key={key}
        role="button"
        aria-label={labels[key] ?? key}
        disabled={isDisabled}
        onPress={() => onPressKey(key)}
        className={`flex-1 items-center justify-center rounded-md bg-muted active:bg-sectionHeader ${isDisabled ? 'opacity-40' : ''}`}
      >
        {key === BACKSPACE_KEY ? (
          <Icon name="backspace-outline" size={28} />
        ) : (
          <AppText variant="largeTitle">
            {key === DECIMAL_KEY ? getDecimalSeparator(language) : key}
          </AppText>
        )}
      </Pressable>
    );
  };

  return (
    <View className={`grow justify-end px-5 pt-1 ${gapClassName}`}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} className={`max-h-[72px] min-h-12 grow flex-row ${gapClassName}`}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
};

export default Keypad;
