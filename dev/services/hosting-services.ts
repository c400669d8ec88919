/* eslint-disable @typescript-eslint/no-require-imports -- The phone's modules fail to load in a browser. */
import type { HostingServices } from '@quadhop/frontend/services/hosting/hosting-services';
import { imagePicker } from '@quadhop/frontend/services/hosting/image-picker';
import { createMediaStore } from '@quadhop/frontend/services/hosting/media-store';
import { createSongSearch } from '@quadhop/frontend/services/hosting/song-search';
import type { FunctionsService } from '@quadhop/frontend/services/services';

import { FakeDateTimePicker } from '../fakes/date-time-picker';
import { fakeMediaStore } from '../fakes/media-store';
import { fakeSongSearch } from '../fakes/song-search';
import { IS_BROWSER, IS_LIVE } from './environment';

function loadPlatformServices(): Pick<HostingServices, 'DateTimePicker' | 'shareImage'> {
  if (process.env.EXPO_OS === 'web') {
    return {
      DateTimePicker: FakeDateTimePicker,
      shareImage: async (url) => void window.open(url, '_blank', 'noopener'),
    };
  }
  const { shareImage } = require('@quadhop/frontend/services/hosting/share-image');
  return {
    DateTimePicker: require('@quadhop/frontend/services/hosting/native-date-time-picker')
      .NativeDateTimePicker,
    // The fake store's images are already local files.
    shareImage: (url) =>
      url.startsWith('file:') ? require('expo-sharing').shareAsync(url) : shareImage(url),
  };
}

export function createDevHostingServices(functions: FunctionsService): HostingServices {
  return {
    ...loadPlatformServices(),
    imagePicker,
    // A browser has no file URI that outlives the page, so the preview uploads to the emulator.
    mediaStore: IS_LIVE || IS_BROWSER ? createMediaStore(functions) : fakeMediaStore,
    songSearch: IS_LIVE ? createSongSearch() : fakeSongSearch,
  };
}
