import type { ReactElement } from 'react';

import { getErrorText } from '../../src/data/error-text';
import { isWorkerFailure } from '../../src/data/worker/compute-client';
import { usePickFile } from '../../src/hooks/usePickFile';
import { DomainError, hasErrorCode } from '../../src/utils/errors';
import type { ImportSelection } from '../../src/utils/formats/types';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { FileCaption } from '../common/FileCaption';
import { Notice, type LabeledAction } from '../common/Notice';
import type { ImportDialogProps } from './types';

interface ImportErrorDialogProps extends ImportDialogProps {
  readonly error: unknown;
  readonly onRetry: (changes: ImportSelection) => void;
  /** Given where the file has other structures to choose from. */
  readonly onShowParts?: () => void;
}

function findRemedy({ error, onRetry, onShowParts }: ImportErrorDialogProps): LabeledAction | null {
  if (hasErrorCode(error, 'file-cell-too-large')) {
    return { label: 'Open asymmetric unit', onPress: () => onRetry({ isAsymmetricUnitOnly: true }) };
  }
  const isFileAtFault = error instanceof DomainError && !isWorkerFailure(error);
  if (!isFileAtFault) return { label: 'Try again', onPress: () => onRetry({}) };
  return onShowParts ? { label: 'Choose another structure', onPress: onShowParts } : null;
}

export function ImportErrorDialog(props: ImportErrorDialogProps): ReactElement {
  const { fileName, error, onClose } = props;
  const pickFile = usePickFile();
  const remedy = findRemedy(props);
  const footer = (
    <>
      {remedy && <Button {...remedy} />}
      <Button label="Choose another file" variant={remedy ? 'neutral' : 'primary'} onPress={pickFile} />
    </>
  );
  return (
    <Dialog title="Could not import" onClose={onClose} footer={footer}>
      <FileCaption fileName={fileName} detail="No project was created" />
      <Notice tone="error" message={getErrorText(error)} />
    </Dialog>
  );
}
