import type { HostingServices, ImageFile, PickedImage } from '../services/hosting/hosting-services';

function buildImageFile(name: string): ImageFile {
  return { id: name, uri: `file:///${name}.jpg`, base64: '' };
}

export const TEST_PICKED_IMAGE: PickedImage = {
  image: buildImageFile('image'),
  thumbnail: buildImageFile('thumbnail'),
};

/** The picker yields `TEST_PICKED_IMAGE`, and an upload's URL is `https://media.example/<file.id>`. */
export function createTestHostingServices(): HostingServices {
  return {
    imagePicker: { pickImage: jest.fn(async () => TEST_PICKED_IMAGE) },
    mediaStore: {
      upload: jest.fn(async (file) => `https://media.example/${file.id}`),
      remove: jest.fn(async () => {}),
    },
    songSearch: { search: jest.fn(async () => []) },
    shareImage: jest.fn(async () => {}),
    DateTimePicker: jest.fn(() => null),
  };
}
