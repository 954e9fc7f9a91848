import type { DisplaySettings } from '../../src/utils/scene/display-settings';

export interface DisplaySectionProps {
  readonly display: DisplaySettings;
  readonly onChange: (changes: Partial<DisplaySettings>) => void;
}
