import type { HttpClient, ImageSource } from './http-client';

export interface SyncApi {
  getPhotoSource(photoRef: string): Promise<ImageSource>;
}

export function createSyncHttpApi(http: HttpClient): SyncApi {
  return {
    getPhotoSource: photoRef => http.getImageSource(`/photos/${photoRef}`),
  };
}
