import Share from 'react-native-share';

/** @type {import('./types').ShareSheet} */
export const shareSheet = {
  shareFile: async ({ uri, fileName, mimeType }) => {
    // The receiving app names the file after `uri`; the `filename` option applies to data URIs.
    const { success } = await Share.open({
      url: uri,
      type: mimeType,
      subject: fileName,
      failOnCancel: false,
    });
    return success;
  },
};
