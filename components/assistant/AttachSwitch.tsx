import type { ReactElement } from 'react';

import { describeProjectContext } from '../../src/data/chat/project-context';
import { normalizeName } from '../../src/data/projects/project';
import type { Attachment } from '../../src/hooks/useAttachment';
import { Icon } from '../common/Icon';
import { ICONS } from '../common/icons';
import { SwitchRow } from '../common/SwitchRow';

const MAX_SHOWN_NAME_LENGTH = 22;

export function AttachSwitch({ attachment }: { attachment: Attachment }): ReactElement {
  const { projectName, context, isOn, setIsOn } = attachment;
  const shortName = normalizeName(projectName, MAX_SHOWN_NAME_LENGTH);
  return (
    <SwitchRow
      label={`Attach ${shortName}${shortName === projectName ? '' : '…'}`}
      description={isOn ? `Sends only ${describeProjectContext(context)}` : 'Nothing about the project is sent'}
      leading={<Icon path={context.cell ? ICONS.crystal : ICONS.molecule} color={isOn ? 'primary' : 'secondaryText'} />}
      isOn={isOn}
      onChange={setIsOn}
    />
  );
}
