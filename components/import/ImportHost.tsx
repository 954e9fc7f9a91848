import type { ReactElement } from 'react';

import { clearImportRequest, type ImportRequest } from '../../src/data/import-request';
import { useCreateProject } from '../../src/hooks/useCreateProject';
import { useFileImport, useImportRequest } from '../../src/hooks/useImport';
import { isTrajectory } from '../../src/utils/formats/trajectory';
import { formatCount } from '../../src/utils/text/number-text';
import { showToast } from '../common/toast';
import { ImportErrorDialog } from './ImportErrorDialog';
import { ImportNoticeDialog } from './ImportNoticeDialog';
import { ImportProgressDialog } from './ImportProgressDialog';
import { PartDialog } from './PartDialog';

function ImportFlow({ request }: { request: ImportRequest }): ReactElement {
  const createProject = useCreateProject();
  const { fileName, step, parts, importSelection, showParts } = useFileImport(request, (draft) => {
    createProject(draft);
    if (draft.dataset && isTrajectory(draft.dataset)) {
      showToast(
        `This is the first of ${formatCount(draft.dataset.metadata.frameCount, 'frame')}. Play them in Analysis.`,
      );
    }
  });
  const dialogProps = { fileName, onClose: clearImportRequest };
  switch (step.name) {
    case 'reading':
      return <ImportProgressDialog {...dialogProps} fraction={step.fraction} />;
    case 'choosing':
      return (
        <PartDialog {...dialogProps} parts={step.parts} onSelect={(partIndex) => importSelection({ partIndex })} />
      );
    case 'failed':
      return (
        <ImportErrorDialog
          {...dialogProps}
          error={step.error}
          onRetry={(changes) => importSelection({ ...step.selection, ...changes })}
          onShowParts={parts ? () => showParts(parts) : undefined}
        />
      );
    case 'imported':
      return <ImportNoticeDialog {...dialogProps} notices={step.notices} />;
  }
}

/** Shows the import of a picked or received file, above whichever screen is open. */
export function ImportHost(): ReactElement | null {
  const request = useImportRequest();
  return request && <ImportFlow key={request.id} request={request} />;
}
