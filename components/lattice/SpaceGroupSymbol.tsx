import type { ReactElement } from 'react';

import { formatSpaceGroupSymbol } from '../../src/utils/symmetry/space-group-text';
import type { SpaceGroupSetting } from '../../src/utils/symmetry/space-groups';
import type { TextVariant } from '../common/AppText';
import { OverbarText } from './OverbarText';

export function formatSpaceGroupLabel(setting: SpaceGroupSetting): string {
  return `${setting.number} · ${formatSpaceGroupSymbol(setting)}`;
}

export function SpaceGroupSymbol({
  setting,
  variant = 'body',
}: {
  setting: SpaceGroupSetting;
  variant?: TextVariant;
}): ReactElement {
  return <OverbarText text={formatSpaceGroupLabel(setting)} variant={variant} />;
}
