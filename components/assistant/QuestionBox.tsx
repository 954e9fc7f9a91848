import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { createStyles, FONTS, TOUCH_TARGET, useTheme } from '../../context/theme';
import { MAX_QUESTION_LENGTH } from '../../src/data/services/backend-contract';
import { usePushToTalk } from '../../src/hooks/usePushToTalk';
import { AppText, MAX_FONT_SCALE } from '../common/AppText';
import { IconButton } from '../common/Button';
import { ConfirmDialog } from '../common/Dialog';
import { ICONS } from '../common/icons';
import { showErrorToast, showToast } from '../common/toast';
import { LevelMeter } from './LevelMeter';
import { MicrophoneButton } from './MicrophoneButton';

const PLACEHOLDER = 'Ask about a structure';

interface QuestionBoxProps {
  readonly canAsk: boolean;
  readonly onAsk: (question: string) => void;
}

export function QuestionBox({ canAsk, onAsk }: QuestionBoxProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [text, setText] = useState('');
  const talk = usePushToTalk({ onText: appendTranscript, onError: showErrorToast });
  const question = text.trim();
  const excessLength = question.length - MAX_QUESTION_LENGTH;
  const isRecording = talk.phase === 'listening' || talk.phase === 'transcribing';

  function appendTranscript(transcript: string): void {
    if (transcript === '') showToast('Nothing was heard. Hold the button while you speak.');
    else setText((previous) => `${previous.trimEnd()} ${transcript}`.trimStart());
  }

  function sendQuestion(): void {
    onAsk(question);
    setText('');
  }

  return (
    <>
      {excessLength > 0 && (
        <AppText variant="secondary" color="error" role="alert">
          {`Too long by ${excessLength}. A question can have ${MAX_QUESTION_LENGTH} characters.`}
        </AppText>
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          <TextInput
            aria-label="Question"
            multiline
            placeholder={PLACEHOLDER}
            placeholderTextColor={colors.secondaryText}
            cursorColor={colors.primary}
            disableFullscreenUI
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
          {/* Covers the input, since replacing it would close the keyboard and move the button under the finger. */}
          {isRecording && (
            <View style={[StyleSheet.absoluteFill, styles.field]}>
              <LevelMeter label={talk.phase === 'listening' ? 'Listening…' : 'Transcribing…'} levels={talk.levels} />
            </View>
          )}
        </View>
        {(question !== '' || !talk.isAvailable) && (
          <IconButton
            label="Send"
            icon={ICONS.send}
            variant="primary"
            isDisabled={!canAsk || question === '' || excessLength > 0}
            onPress={sendQuestion}
            style={styles.send}
          />
        )}
        {/* Last, so that Send never takes its position under the finger when a transcript arrives. */}
        {talk.isAvailable && <MicrophoneButton talk={talk} isPrimary={question === ''} />}
      </View>
      {talk.phase === 'notice' && (
        <ConfirmDialog
          title="Transcribe online?"
          message="This device cannot transcribe your speech by itself. While you hold the button, its speech service may send the audio to its provider, such as Apple or Google. Cellwright keeps no audio."
          confirmLabel="Allow"
          cancelLabel="Not now"
          onConfirm={talk.acceptNotice}
          onClose={talk.closeNotice}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  field: { flex: 1, borderRadius: TOUCH_TARGET / 2, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  input: {
    minHeight: TOUCH_TARGET,
    maxHeight: 110,
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: 12,
    fontFamily: FONTS.regular,
    fontSize: 15,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  send: { borderRadius: TOUCH_TARGET / 2 },
}));
