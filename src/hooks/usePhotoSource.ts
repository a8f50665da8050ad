import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import type { ImageSource } from '../services/api/http-client';
import { useApiClient } from './useSession';

/** The expo-image source of a photo, or undefined until it is known. */
export function usePhotoSource(photoRef: string): (ImageSource & { cacheKey: string }) | undefined {
  const api = useApiClient();
  const [source, setSource] = useState<ImageSource & { cacheKey: string }>();

  useEffect(() => {
    // A photo never changes under its reference, so the cache key outlives the access token.
    api.getPhotoSource(photoRef).then(result => setSource({ ...result, cacheKey: photoRef }), noop);
  }, [api, photoRef]);

  return source?.cacheKey === photoRef ? source : undefined;
}
