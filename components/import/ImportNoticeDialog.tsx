import type { ReactElement } from 'react';

import { getNoticeText } from '../../src/data/import-notices';
import type { ImportNotice } from '../../src/utils/formats/types';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { FileCaption } from '../common/FileCaption';
import { Notice } from '../common/Notice';
import type { ImportDialogProps } from './types';

interface ImportNoticeDialogProps extends ImportDialogProps {
  readonly notices: readonly ImportNotice[];
}

export function ImportNoticeDialog({ fileName, notices, onClose }: ImportNoticeDialogProps): ReactElement {
  return (
    <Dialog title="Imported" onClose={onClose} footer={<Button label="View structure" onPress={onClose} />}>
      <FileCaption fileName={fileName} detail="How this file was read" />
      {notices.map((notice) => (
        <Notice key={notice.code} message={getNoticeText(notice)} />
      ))}
    </Dialog>
  );
}
