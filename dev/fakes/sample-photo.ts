import { toByteArray } from 'base64-js';
import type { FileContent } from '../../src/services/files/file-system';
import { base64 } from './sample-photo-data.json';

/** A drawn portrait that stands in for the camera's picture. */
export const SAMPLE_PHOTO: FileContent = {
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  bytes: toByteArray(base64),
};

export const SAMPLE_PHOTO_URI = `data:image/jpeg;base64,${base64}`;
