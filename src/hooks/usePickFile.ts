import { useCallback, useRef } from 'react';

import { useServices } from '../../context/services';
import { requestImport } from '../data/import-request';

/** Returns a function that opens the document picker and requests the import of the chosen file. */
export function usePickFile(): () => Promise<void> {
  const { files } = useServices();
  const isPickingRef = useRef(false);
  return useCallback(async () => {
    // The picker rejects a second call while it is open.
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    const file = await files
      .pickFile()
      .catch((error: unknown) => ({ name: '', readChunks: () => Promise.reject(error) }));
    isPickingRef.current = false;
    if (file) requestImport(file);
  }, [files]);
}
