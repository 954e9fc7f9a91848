import { useRef, useState } from 'react';

import { useServices } from '../../context/services';
import { getTargetFileName, type ExportTarget } from '../data/export-options';
import { writeStructureFile } from '../utils/formats/write-structure-file';
import { MAX_BUILT_SITE_COUNT, type Structure } from '../utils/structure/types';

export interface ExportState {
  readonly isSharing: boolean;
  /** Why the last attempt failed, or null. */
  readonly error: unknown;
  /** Resolves to whether the share sheet opened. The system does not tell whether the user then cancelled. */
  readonly shareExport: (target: ExportTarget) => Promise<boolean>;
}

/** Few Android apps accept the chemical/* types, and those that receive text/plain may append ".txt". */
const STRUCTURE_MIME_TYPE = 'application/octet-stream';

export function useExport(
  projectName: string,
  structure: Structure,
  capturePng: () => Promise<Uint8Array>,
): ExportState {
  const { files } = useServices();
  const [isSharing, setIsSharing] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const isSharingRef = useRef(false);

  async function shareExport(target: ExportTarget): Promise<boolean> {
    if (isSharingRef.current) return false;
    isSharingRef.current = true;
    setIsSharing(true);
    setError(null);
    // Writing 50,000 sites takes 0.3 s on Hermes, so the busy button has to reach the screen first.
    if (structure.sites.length > MAX_BUILT_SITE_COUNT) await new Promise(requestAnimationFrame);
    try {
      await files.shareFile({
        name: getTargetFileName(projectName, target),
        mimeType: target === 'png' ? 'image/png' : STRUCTURE_MIME_TYPE,
        content: target === 'png' ? await capturePng() : writeStructureFile(structure, target, projectName),
      });
      return true;
    } catch (shareError) {
      setError(shareError);
      return false;
    } finally {
      isSharingRef.current = false;
      setIsSharing(false);
    }
  }

  return { isSharing, error, shareExport };
}
