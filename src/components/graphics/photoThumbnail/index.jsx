import { useState } from 'react';
import { ActivityIndicator, Image, Pressable, StyleSheet, View } from 'react-native';

import { colors } from '../../../themes';
import { useTranslation } from '../../../translations';
import Icon from '../../basics/icon';

const PLACEHOLDER_ICONS = { missing: 'image-broken-variant', none: 'camera-off-outline' };

const getPhotoStatus = ({ uri, failedUri, loading, missing }) => {
  if (uri) return uri === failedUri ? 'missing' : 'available';
  if (loading) return 'loading';
  return missing ? 'missing' : 'none';
};

/**
 * A scale photo, or the reason why none is shown.
 * @param {object} props
 * @param {string | null} [props.uri]
 * @param {boolean} [props.loading]
 * @param {boolean} [props.missing] The bin has a photo that cannot be loaded now.
 * @param {string} [props.label]
 * @param {number | string} [props.width]
 * @param {number | string} [props.height]
 * @param {() => void} [props.onPress]
 * @returns {import('react').ReactNode}
 */
const PhotoThumbnail = ({
  uri,
  loading = false,
  missing = false,
  label,
  width = 64,
  height = 52,
  onPress,
}) => {
  const { t } = useTranslation();
  const [failedUri, setFailedUri] = useState(null);
  const status = getPhotoStatus({ uri, failedUri, loading, missing });
  const Container = onPress ? Pressable : View;

  return (
    <Container
      accessible
      role={onPress ? 'button' : 'img'}
      aria-label={label ?? t(`common.photo.${status}`)}
      onPress={onPress}
      className={`items-center justify-center overflow-hidden rounded-md bg-divider ${onPress ? 'active:opacity-70' : ''}`}
      style={{ width, height }}
    >
      {status === 'available' && (
        <Image
          source={{ uri }}
          resizeMode="cover"
          resizeMethod="resize"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === 'loading' && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      {status in PLACEHOLDER_ICONS && (
        <Icon name={PLACEHOLDER_ICONS[status]} color="textSecondary" />
      )}
    </Container>
  );
};

export default PhotoThumbnail;
