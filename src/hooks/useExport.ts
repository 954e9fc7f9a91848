import { useState } from 'react';

import { getTargetFileName, type ExportTarget } from '../data/export-options';
import type { SharedFile } from '../data/services/files';
import { writeStructureFile } from '../utils/formats/write-structure-file';
import { MAX_BUILT_SITE_COUNT, type Structure } from '../utils/structure/types';
import { useFileSharing } from './useFileSharing';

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
  const { isSharing, shareFile } = useFileSharing();
  const [error, setError] = useState<unknown>(null);

  async function buildFile(target: ExportTarget): Promise<SharedFile> {
    setError(null);
    // Writing 50,000 sites takes 0.3 s on Hermes, so the busy button has to reach the screen first.
    if (structure.sites.length > MAX_BUILT_SITE_COUNT) await new Promise(requestAnimationFrame);
    return {
      name: getTargetFileName(projectName, target),
      mimeType: target === 'png' ? 'image/png' : STRUCTURE_MIME_TYPE,
      content: target === 'png' ? await capturePng() : writeStructureFile(structure, target, projectName),
    };
  }

  async function shareExport(target: ExportTarget): Promise<boolean> {
    try {
      return await shareFile(() => buildFile(target));
    } catch (shareError) {
      setError(shareError);
      return false;
    }
  }

  return { isSharing, error, shareExport };
}
