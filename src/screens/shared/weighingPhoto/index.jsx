import { hasPhoto } from '@kantari/core';

import { PhotoThumbnail } from '../../../components';
import { usePhotoUri } from '../hooks/usePhotoUri';

/**
 * The thumbnail of a bin's scale photo. Other props go to the PhotoThumbnail.
 * @param {{weighing: {photoChecksum: string | null, isPhotoLost?: boolean}}} props
 * @returns {import('react').ReactNode}
 */
const WeighingPhoto = ({ weighing, ...thumbnailProps }) => {
  const { uri, isLoading, isMissing } = usePhotoUri(
    hasPhoto(weighing) ? weighing.photoChecksum : null,
  );

  return <PhotoThumbnail uri={uri} loading={isLoading} missing={isMissing} {...thumbnailProps} />;
};

export default WeighingPhoto;
