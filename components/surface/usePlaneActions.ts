import { router } from 'expo-router';

import { useServices } from '../../context/services';
import { useProjectActions } from '../../src/hooks/useProject';
import { EMPTY_SELECTION, selectSites } from '../../src/utils/structure/selection';
import { getNextId } from '../../src/utils/structure/structure';
import type { Plane } from '../../src/utils/structure/types';
import { definePlane, listSitesOnSide, type PlaneSide } from '../../src/utils/surface/planes';
import { blockSecondTap } from '../common/DoubleTapGuard';
import { showErrorToast, showToast } from '../common/toast';

interface PlaneActions {
  /** Defines a plane through the selected atoms and selects it, or says why it cannot. */
  definePlaneFromSelection(): void;
  selectSide(plane: Plane, side: PlaneSide): void;
  openPlaneView(planeId: number): void;
}

export function usePlaneActions(): PlaneActions {
  const { workspaceStore } = useServices();
  const { commitEdit } = useProjectActions();
  const { getStructure, runBulkTask, setPanel, setSelection, setSelectionMode } = workspaceStore.actions;

  function selectSitesOnSide(plane: Plane, side: PlaneSide): void {
    try {
      const siteIds = listSitesOnSide(getStructure(), plane, side);
      if (siteIds.length === 0) return showToast('There are no atoms on that side.');
      setSelectionMode('atom');
      setSelection(selectSites(siteIds));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    definePlaneFromSelection() {
      const structure = getStructure();
      try {
        commitEdit('Define plane', definePlane(structure, workspaceStore.getState().selection.atoms));
        // The controls of the new plane replace the button.
        blockSecondTap();
        setSelectionMode('plane');
        setSelection({ ...EMPTY_SELECTION, planeIds: [getNextId(structure.planes)] });
      } catch (error) {
        showErrorToast(error);
      }
    },

    selectSide: (plane, side) => runBulkTask(getStructure().sites.length, () => selectSitesOnSide(plane, side)),

    openPlaneView(planeId) {
      setPanel(null);
      router.navigate({ pathname: '/plane', params: { planeId } });
    },
  };
}
