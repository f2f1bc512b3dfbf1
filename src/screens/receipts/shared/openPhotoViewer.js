import { hasPhoto } from '@kantari/core';

/** @import { Weighing } from '@kantari/core' */

/**
 * @param {import('@react-navigation/native').NavigationProp<object>} navigation
 * @param {Weighing[]} weighings The viewer moves between those that have a photo.
 * @param {Weighing} initialWeighing
 */
export const openPhotoViewer = (navigation, weighings, initialWeighing) => {
  const photographedWeighings = weighings.filter(hasPhoto);
  navigation.navigate('PhotoViewer', {
    weighings: photographedWeighings.map(({ seq, photoChecksum, grossKg }) => ({
      seq,
      photoChecksum,
      grossKg,
    })),
    initialIndex: photographedWeighings.indexOf(initialWeighing),
  });
};
