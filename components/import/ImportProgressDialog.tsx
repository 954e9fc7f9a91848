import type { ReactElement } from 'react';

import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { FileCaption } from '../common/FileCaption';
import { ProgressBar } from '../common/LoadingState';
import type { ImportDialogProps } from './types';

const STARTING_FRACTION = 0.04;

interface ImportProgressDialogProps extends ImportDialogProps {
  /** Null until the worker has the file. */
  readonly fraction: number | null;
}

export function ImportProgressDialog({ fileName, fraction, onClose }: ImportProgressDialogProps): ReactElement {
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
