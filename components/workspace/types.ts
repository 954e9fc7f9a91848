import type { ProjectDocument } from '../../src/data/projects/types';
import type { CoveredArea } from '../common/Panel';

/** A panel of the Workspace renders its own `Panel` or `Dialog`, and is open while it is mounted. */
export interface WorkspacePanelProps {
  readonly document: ProjectDocument;
  readonly onClose: () => void;
  /** For a `Panel` that is not modal: the structure recenters in the space that it leaves. */
  readonly onCoverChange: (area: CoveredArea) => void;
  /** Returns the 3D view as a PNG file. */
  readonly capturePng: () => Promise<Uint8Array>;
}
