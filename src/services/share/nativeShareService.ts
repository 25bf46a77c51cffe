import { Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { ShareService } from './ShareService';

export const nativeShareService: ShareService = {
  async shareView(viewRef, fileName) {
    // Share's FileProvider omits Android's external cache, which both libraries use by default.
    const url = await captureRef(viewRef, {
      format: 'png',
      result: 'data-uri',
      // The default iOS strategy returns a blank image for a tall view, such as a long report.
      useRenderInContext: true,
    });
    await Share.open({
      url,
      type: 'image/png',
      // Android appends the extension itself.
      filename: Platform.OS === 'android' ? fileName : `${fileName}.png`,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
