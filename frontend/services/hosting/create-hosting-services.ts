import type { FunctionsService } from '../services';
import type { HostingServices } from './hosting-services';
import { imagePicker } from './image-picker';
import { createMediaStore } from './media-store';
import { NativeDateTimePicker } from './native-date-time-picker';
import { shareImage } from './share-image';
import { createSongSearch } from './song-search';

export function createHostingServices(functions: FunctionsService): HostingServices {
  return {
    imagePicker,
    mediaStore: createMediaStore(functions),
    songSearch: createSongSearch(),
    shareImage,
    DateTimePicker: NativeDateTimePicker,
  };
}
