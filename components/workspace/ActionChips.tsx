import type { ReactElement } from 'react';

import { useServices } from '../../context/services';
import type { ProjectDocument } from '../../src/data/projects/types';
import { Chip, ChipRow } from '../common/Chip';
import { WORKSPACE_ACTIONS } from './workspace-actions';

export function ActionChips({ document, hasDock }: { document: ProjectDocument; hasDock: boolean }): ReactElement {
  const stores = useServices();
  const actions = WORKSPACE_ACTIONS.filter(
    ({ isAvailable, isDocked }) => !(hasDock && isDocked) && (isAvailable?.(document) ?? true),
  );
  return (
    <ChipRow>
      {actions.map(({ label, icon, run }) => (
        <Chip key={label} label={label} icon={icon} onPress={() => run(stores)} />
      ))}
    </ChipRow>
  );
}
