import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { FileCaption } from '../common/FileCaption';
import { ProgressBar } from '../common/LoadingState';
import type { ImportDialogProps } from './types';

/** Most files open sooner, and a dialog would only flash. */
const APPEARANCE_DELAY_MS = 250;
const STARTING_FRACTION = 0.04;

interface ImportProgressDialogProps extends ImportDialogProps {
  /** Null until the worker has the file. */
  readonly fraction: number | null;
}

export function ImportProgressDialog({ fileName, fraction, onClose }: ImportProgressDialogProps): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;
  return (
    <Dialog title="Importing" onClose={onClose} footer={<Button label="Cancel" variant="neutral" onPress={onClose} />}>
      <FileCaption
        fileName={fileName}
        detail={fraction === null ? 'Opening the file…' : `Reading the structure… ${Math.round(100 * fraction)}%`}
      />
      <ProgressBar label="Import progress" fraction={Math.max(fraction ?? 0, STARTING_FRACTION)} />
    </Dialog>
  );
}
