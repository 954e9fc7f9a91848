import { useEffect, type ReactElement, type RefObject } from 'react';

import { useExport } from '../../src/hooks/useExport';
import type { Structure } from '../../src/utils/structure/types';
import { IconButton } from '../common/Button';
import { ICONS } from '../common/icons';
import { showErrorToast } from '../common/toast';
import type { ViewportHandle } from '../viewport/types';

interface ExportPictureButtonProps {
  /** The file's name, without its extension. */
  readonly name: string;
  readonly molecule: Structure;
  readonly viewportRef: RefObject<ViewportHandle | null>;
  readonly isDisabled: boolean;
}

export function ExportPictureButton({
  name,
  molecule,
  viewportRef,
  isDisabled,
}: ExportPictureButtonProps): ReactElement {
  const { isSharing, error, shareExport } = useExport(name, molecule, async () => {
    if (!viewportRef.current) throw new Error('viewport is not mounted');
    return viewportRef.current.capturePng();
  });
  useEffect(() => {
    if (error) showErrorToast(error);
  }, [error]);
  return (
    <IconButton
      label="Export picture"
      icon={ICONS.export}
      isDisabled={isDisabled || isSharing}
      onPress={() => shareExport('png')}
    />
  );
}
