import type { Song } from '@quadhop/domain/events/event';
import type { ComponentType } from 'react';

/** A JPEG on the phone, within `MAX_IMAGE_BYTE_COUNT`. */
export interface ImageFile {
  /** Stays the same when an upload is retried. */
  id: string;
  uri: string;
  base64: string;
}

export interface PickedImage {
  image: ImageFile;
  thumbnail: ImageFile;
}

export interface ImagePicker {
  /** Resolves to null when the member closes the picker. */
  pickImage(): Promise<PickedImage | null>;
}

export interface MediaStore {
  /** Resolves to the image's URL. */
  upload(file: ImageFile): Promise<string>;
  /** Removes an upload that no event or post shows. An attached image stays. */
  remove(url: string): Promise<void>;
}

export interface SongSearch {
  search(query: string): Promise<Song[]>;
}

/** A picker is open while it is mounted, inline or as a system dialog. It shows campus time. */
export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange(value: Date): void;
  /** A dialog has closed. */
  onClose(): void;
}

export interface HostingServices {
  imagePicker: ImagePicker;
  mediaStore: MediaStore;
  songSearch: SongSearch;
  /** Opens the share sheet with the image at `url` as a file. */
  shareImage(url: string): Promise<void>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
