import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { FieldRow } from '../components/common/FieldRow';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { SwitchRow } from '../components/common/SwitchRow';
import { createStyles, RADII } from '../context/theme';
import { behaviorStore, DEFAULT_BEHAVIOR, type StandInBehavior } from './stand-in-behavior';

const REPLY_OPTIONS = { Answer: 'answer', Delay: 'delay', Timeout: 'timeout', Error: 'error' } as const;

interface BehaviorFieldProps<Name extends keyof StandInBehavior> {
  readonly name: Name;
  readonly label: string;
  /** Label → value. */
  readonly options: Readonly<Record<string, StandInBehavior[Name]>>;
}

function BehaviorField<Name extends keyof StandInBehavior>({
  name,
  label,
  options,
}: BehaviorFieldProps<Name>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="caption">{label}</AppText>
      <SegmentedControl
        label={label}
        options={Object.entries(options).map(([optionLabel, value]) => ({ label: optionLabel, value }))}
        value={useStore(behaviorStore)[name]}
        onChange={(value) => behaviorStore.setState({ [name]: value })}
      />
    </View>
  );
}

export function StandInPanel({ onClose }: { onClose: () => void }): ReactElement {
  const styles = useStyles();
  const { isOffline, isWriteFailing } = useStore(behaviorStore);
  return (
    <View style={styles.scrim}>
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        <AppText variant="sheetTitle" role="heading">
          Development stand-ins
        </AppText>
        <SwitchRow label="Offline" isOn={isOffline} onChange={(isOn) => behaviorStore.setState({ isOffline: isOn })} />
        <SwitchRow
          label="Database writes fail"
          isOn={isWriteFailing}
          onChange={(isOn) => behaviorStore.setState({ isWriteFailing: isOn })}
        />
        <BehaviorField name="search" label="Search" options={{ ...REPLY_OPTIONS, Partial: 'partial' }} />
        <BehaviorField name="assistant" label="Assistant" options={REPLY_OPTIONS} />
        <BehaviorField
          name="microphone"
          label="Microphone permission"
          options={{ Granted: 'granted', 'Not asked': 'undetermined', Denied: 'denied' }}
        />
        <BehaviorField
          name="recognitionMode"
          label="Recogniser"
          options={{ 'On device': 'on-device', 'Needs the notice': 'system', None: null }}
        />
        <BehaviorField
          name="transcription"
          label="Transcription"
          options={{ Text: 'text', Silence: 'silence', Error: 'error' }}
        />
        <FieldRow>
          <Button label="Reset" variant="neutral" onPress={() => behaviorStore.setState(DEFAULT_BEHAVIOR)} />
          <Button label="Done" onPress={onClose} />
        </FieldRow>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, padding: 8, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  panel: { flexGrow: 0, width: '100%', maxWidth: 420, borderRadius: RADII.sheet, backgroundColor: colors.surface },
  content: { padding: 14, gap: 10 },
  field: { gap: 4 },
}));
