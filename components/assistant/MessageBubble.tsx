import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { createStyles, FONTS } from '../../context/theme';
import type { ChatMessage } from '../../src/data/chat/chat-repository';
import { getErrorText } from '../../src/data/error-text';
import { parseAnswerText } from '../../src/utils/text/answer-text';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ICONS } from '../common/icons';
import { Spinner } from '../common/Spinner';

export function AnswerBubble({ answer }: { answer: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.answer]}>
      <AppText selectable style={styles.answerText}>
        {parseAnswerText(answer).map(({ text, isBold }, index) => (
          <Text key={index} style={isBold && styles.bold}>
            {text}
          </Text>
        ))}
      </AppText>
    </View>
  );
}

interface QuestionBubbleProps {
  readonly question: ChatMessage;
  readonly canRetry: boolean;
  readonly onRetry: () => void;
}

export function QuestionBubble({ question, canRetry, onRetry }: QuestionBubbleProps): ReactElement {
  const styles = useStyles();
  const { text, status, error } = question;
  return (
    <View style={styles.group}>
      <View style={[styles.bubble, styles.question]}>
        <AppText selectable color="onPrimary">
          {text}
        </AppText>
      </View>
      {status === 'sending' && (
        <View role="status" style={[styles.bubble, styles.answer, styles.row]}>
          <Spinner />
          <AppText color="secondaryText">Waiting for the answer…</AppText>
        </View>
      )}
      {status === 'failed' && (
        <View style={styles.row}>
          <AppText variant="secondary" color="error" role="alert" style={styles.failure}>
            {error === undefined ? 'Not answered' : getErrorText(error)}
          </AppText>
          <Button
            label="Retry"
            icon={ICONS.retry}
            variant="neutral"
            isCompact
            isDisabled={!canRetry}
            onPress={onRetry}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: 10 },
  bubble: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: 18 },
  question: { maxWidth: '82%', alignSelf: 'flex-end', borderBottomRightRadius: 4, backgroundColor: colors.primary },
  answer: {
    maxWidth: '92%',
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 4,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  answerText: { lineHeight: 23 },
  bold: { fontFamily: FONTS.semibold },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  failure: { flex: 1, textAlign: 'right' },
}));
