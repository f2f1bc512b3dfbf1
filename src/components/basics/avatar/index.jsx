import { getInitials } from '@kantari/core';
import { View } from 'react-native';

import { avatarColors } from '../../../themes';
import AppText from '../appText';

const getAvatarColor = (name) => {
  const hash = [...name].reduce(
    (sum, character) => (sum * 31 + character.codePointAt(0)) % 9973,
    0,
  );
  return avatarColors[hash % avatarColors.length];
};

/**
 * Initials on a colour that depends only on the name.
 * @param {object} props
 * @param {string} props.name
 * @param {number} [props.size]
 * @returns {import('react').ReactNode}
 */
const Avatar = ({ name, size = 48 }) => (
  <View
    aria-hidden
    className="items-center justify-center rounded-full"
    style={{ width: size, height: size, backgroundColor: getAvatarColor(name) }}
  >
    <AppText
      variant={size > 48 ? 'heading' : 'rowTitle'}
      weight="bold"
      color="white"
      allowFontScaling={false}
    >
      {getInitials(name)}
    </AppText>
  </View>
);

export default Avatar;
