import { useEffect, useRef } from 'react';
import { useServices } from '../../hooks/useRuntime';
import type { FileContent } from '../../services/files/file-system';

/**
 * Returns a function that opens the share sheet and resolves with whether it did. It opens nothing
 * after the component has unmounted, so a slow download never interrupts another screen.
 */
export function useShareFile(): (file: FileContent) => Promise<boolean> {
  const { files } = useServices();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return async file => {
    if (!isMountedRef.current) {
      return false;
    }
    await files.shareFile(file);
    return true;
  };
}
