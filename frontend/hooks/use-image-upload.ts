import { getUserMessage } from '@quadhop/domain/errors/app-error';
import type { UploadedImage } from '@quadhop/domain/hosting/image';
import { useEffect, useRef, useState } from 'react';

import type { PickedImage } from '../services/hosting/hosting-services';
import { useServices } from './use-services';

export interface ImageUpload {
  /** The picked image while it uploads, and after its upload failed. Otherwise null. */
  pendingUri: string | null;
  /** True from the opening of the picker, because encoding a large photo also takes a while. */
  isUploading: boolean;
  errorMessage: string | null;
  /** Opens the system picker and uploads the chosen image. */
  pickImage(): void;
  retryUpload(): void;
  /** Drops the pending image and the error. */
  cancelUpload(): void;
  /** Deletes an upload that the form no longer holds. A published image is left alone. */
  discardImage(image: UploadedImage | null): void;
}

interface UploadState {
  pendingImage: PickedImage | null;
  errorMessage: string | null;
}

const IDLE_STATE: UploadState = { pendingImage: null, errorMessage: null };

/**
 * Uploads an image as soon as it is picked, so that saving the form need not wait for it.
 * The server deletes whatever a failure or a cancellation leaves unattached.
 */
export function useImageUpload(onUploaded: (image: UploadedImage) => void): ImageUpload {
  const { imagePicker, mediaStore } = useServices();
  const [{ pendingImage, errorMessage }, setState] = useState(IDLE_STATE);
  const [isPicking, setIsPicking] = useState(false);
  // The result of an upload counts only while its image is the current one.
  const currentImageRef = useRef<PickedImage | null>(null);

  useEffect(
    () => () => {
      currentImageRef.current = null;
    },
    [],
  );

  function cancelUpload(): void {
    currentImageRef.current = null;
    setState(IDLE_STATE);
  }

  async function uploadImage(pickedImage: PickedImage | null): Promise<void> {
    if (!pickedImage) return;
    currentImageRef.current = pickedImage;
    setState({ pendingImage: pickedImage, errorMessage: null });
    try {
      const [url, thumbnailUrl] = await Promise.all([
        mediaStore.upload(pickedImage.image),
        mediaStore.upload(pickedImage.thumbnail),
      ]);
      if (currentImageRef.current !== pickedImage) return;
      onUploaded({ url, thumbnailUrl });
      setState(IDLE_STATE);
    } catch (error) {
      if (currentImageRef.current !== pickedImage) return;
      setState({
        pendingImage: pickedImage,
        errorMessage: `The image didn’t upload. ${getUserMessage(error)}`,
      });
    }
  }

  async function pickAndUploadImage(): Promise<void> {
    if (isPicking) return;
    setIsPicking(true);
    try {
      void uploadImage(await imagePicker.pickImage());
    } catch (error) {
      currentImageRef.current = null;
      setState({ pendingImage: null, errorMessage: getUserMessage(error) });
    } finally {
      setIsPicking(false);
    }
  }

  return {
    pendingUri: pendingImage?.image.uri ?? null,
    isUploading: isPicking || (pendingImage !== null && errorMessage === null),
    errorMessage,
    pickImage: () => void pickAndUploadImage(),
    retryUpload: () => void uploadImage(pendingImage),
    cancelUpload,
    discardImage(image) {
      if (image)
        void Promise.allSettled(
          [image.url, image.thumbnailUrl].map((url) => mediaStore.remove(url)),
        );
    },
  };
}
