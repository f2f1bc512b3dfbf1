import { Pressable, View } from 'react-native';

import AppText from '../../basics/appText';

/**
 * A single choice among a few short options, which fill the row and wrap when they must.
 * @param {object} props
 * @param {string} props.label Names the group for screen readers.
 * @param {unknown} props.value
 * @param {{ value: unknown, label: string }[]} props.options
 * @param {(value: unknown) => void} props.onChange
 * @param {string} [props.className]
 * @returns {import('react').ReactNode}
 */
const ChipGroup = ({ label, value, options, onChange, className = '' }) => (
  <View role="radiogroup" aria-label={label} className={`flex-row flex-wrap gap-2 ${className}`}>
    {options.map((option) => {
      const isSelected = option.value === value;

      return (
        <Pressable
          key={String(option.value)}
          role="radio"
          aria-checked={isSelected}
          onPress={() => onChange(option.value)}
          className={`min-h-12 max-w-full grow items-center justify-center rounded-md border px-2.5 py-2 active:opacity-70 ${isSelected ? 'border-text bg-text' : 'border-outline bg-white'}`}
        >
          <AppText weight="semibold" color={isSelected ? 'white' : 'text'} className="text-center">
            {option.label}
          </AppText>
        </Pressable>
      );
    })}
  </View>
);

export default ChipGroup;
