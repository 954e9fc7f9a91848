import type { ProjectStore } from '../../context/project-store';
import { addHydrogens } from '../../src/utils/molecule/add-hydrogens';
import { DomainError } from '../../src/utils/errors';
import { formatCount } from '../../src/utils/text/number-text';
import { showErrorToast, showToast } from '../common/toast';

/** Adds the open molecule's missing hydrogens as one edit, and says how many there were. */
export function addMissingHydrogens({ getState, actions }: ProjectStore): void {
  const { document } = getState();
  if (!document) return;
  try {
    const patch = addHydrogens(document.structure);
    const count = patch.sites?.upserts?.length ?? 0;
    actions.commitEdit('Add hydrogens', patch);
    showToast(count === 0 ? 'No hydrogens are missing' : `Added ${formatCount(count, 'hydrogen')}`);
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    showErrorToast(error);
  }
}
