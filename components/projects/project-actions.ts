import { ICONS } from '../common/icons';

export const PROJECT_ACTIONS = [
  { value: 'rename', label: 'Rename', icon: ICONS.rename, isDestructive: false },
  { value: 'duplicate', label: 'Duplicate', icon: ICONS.duplicate, isDestructive: false },
  { value: 'delete', label: 'Delete', icon: ICONS.delete, isDestructive: true },
] as const;

export type ProjectAction = (typeof PROJECT_ACTIONS)[number]['value'] | 'open' | 'menu';
