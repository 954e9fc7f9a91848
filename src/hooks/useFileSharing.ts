import { useRef, useState } from 'react';

import { useServices } from '../../context/services';
import type { SharedFile } from '../data/services/files';

export interface FileSharing {
  readonly isSharing: boolean;
  /** Resolves to false, without building the file, while another one is being shared. */
  readonly shareFile: (buildFile: () => SharedFile | Promise<SharedFile>) => Promise<boolean>;
}

export function useFileSharing(): FileSharing {
  const { files } = useServices();
  const [isSharing, setIsSharing] = useState(false);
  // A ref, since the second tap of a double tap can come before the next render.
  const isSharingRef = useRef(false);

  return {
    isSharing,
    async shareFile(buildFile) {
      if (isSharingRef.current) return false;
      isSharingRef.current = true;
      setIsSharing(true);
      try {
        await files.shareFile(await buildFile());
        return true;
      } finally {
        isSharingRef.current = false;
        setIsSharing(false);
      }
    },
  };
}
