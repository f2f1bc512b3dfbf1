import { Pressable, Switch, View } from 'react-native';

import { colors } from '../../../themes';
import RowText from '../../lists/rowText';

/**
 * A setting that is on or off. The whole row toggles it.
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.detail]
 * @param {boolean} props.value
 * @param {(value: boolean) => void} props.onChange
 * @param {boolean} [props.disabled]
 * @param {string} [props.className]
 * @returns {import('react').ReactNode}
 */
const SwitchRow = ({ label, detail, value, onChange, disabled = false, className = '' }) => (
  <Pressable
    role="switch"
    aria-label={label}
    aria-checked={value}
    accessibilityHint={detail}
    disabled={disabled}
    onPress={() => onChange(!value)}
    className={`min-h-14 flex-row items-center gap-4 py-2 active:opacity-70 ${className}`}
  >
    <RowText title={label} detail={detail} />
    <View aria-hidden className="pointer-events-none">
      <Switch
        value={value}
        disabled={disabled}
        thumbColor={value ? colors.text : colors.white}
        trackColor={{ false: colors.outline, true: colors.header }}
        ios_backgroundColor={colors.outline}
      />
    </View>
  </Pressable>
);

export default SwitchRow;
