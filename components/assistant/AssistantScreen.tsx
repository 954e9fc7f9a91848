import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../context/theme';
import { useAssistant } from '../../src/hooks/useAssistant';
import { useAttachment } from '../../src/hooks/useAttachment';
import { useChatHistory } from '../../src/hooks/useChatHistory';
import { useIsOnline } from '../../src/hooks/useIsOnline';
import { useIsWideLayout } from '../../src/hooks/useIsWideLayout';
import { useKeyboardHeight } from '../../src/hooks/useKeyboardHeight';
import { IconButton } from '../common/Button';
import { ConfirmDialog } from '../common/Dialog';
import { ErrorState } from '../common/EmptyState';
import { ICONS } from '../common/icons';
import { LoadingState } from '../common/LoadingState';
import { Notice } from '../common/Notice';
import { Screen, ScreenHeader } from '../common/Screen';
import { showToast } from '../common/toast';
import { TAB_BAR_HEIGHT } from '../shell/TabLayout';
import { CHAT_COLUMN } from './assistant-layout';
import { AttachSwitch } from './AttachSwitch';
import { ChatIntroduction } from './ChatIntroduction';
import { MessageList } from './MessageList';
import { QuestionBox } from './QuestionBox';

/** With less height above the keyboard, as on a phone in landscape, the title gives way to the question box. */
const MIN_HEIGHT_WITH_HEADER = 320;

export function AssistantScreen(): ReactElement {
  const styles = useStyles();
  const history = useChatHistory();
  const attachment = useAttachment();
  const assistant = useAssistant(history, attachment, (answer) => AccessibilityInfo.announceForAccessibility(answer));
  const isOnline = useIsOnline();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const keyboardHeight = useKeyboardHeight();
  const isWide = useIsWideLayout();
  const heightBelowScreen = useSafeAreaInsets().bottom + (isWide ? 0 : TAB_BAR_HEIGHT);
  const hasHeader = useWindowDimensions().height - keyboardHeight >= MIN_HEIGHT_WITH_HEADER;
  const { messages, loadError } = history;

  function clearChat(): void {
    assistant.cancelQuestion();
    history.clearMessages().catch(() => showToast('Could not clear the chat', 'error'));
  }

  function renderConversation(): ReactElement {
    if (messages === undefined) {
      if (loadError)
        return <ErrorState title="Could not open the chat" error={loadError} onRetry={history.retryLoad} />;
      return <LoadingState label="Opening the chat…" />;
    }
    if (messages.length === 0) return <ChatIntroduction attachment={attachment} onAsk={assistant.askQuestion} />;
    return <MessageList messages={messages} canRetry={assistant.canAsk} onRetry={assistant.retryQuestion} />;
  }

  return (
    <Screen isTab>
      {hasHeader && (
        <ScreenHeader title="Assistant">
          {messages !== undefined && messages.length > 0 && (
            <IconButton label="Clear chat" icon={ICONS.delete} onPress={() => setIsConfirmingClear(true)} />
          )}
        </ScreenHeader>
      )}
      <View style={styles.conversation}>{renderConversation()}</View>
      <View
        testID="assistant-footer"
        style={[!isWide && styles.footerBar, { marginBottom: Math.max(0, keyboardHeight - heightBelowScreen) }]}
      >
        <View style={styles.footerColumn}>
          {!isOnline && <Notice icon={ICONS.offline} message="The assistant needs a connection." />}
          {history.hasSaveFailed && (
            <Notice
              tone="error"
              message="Could not save. The chat is kept until the app closes."
              action={{ label: 'Save again', onPress: history.retrySave }}
            />
          )}
          {attachment && <AttachSwitch attachment={attachment} />}
          <QuestionBox canAsk={assistant.canAsk} onAsk={assistant.askQuestion} />
        </View>
      </View>
      {isConfirmingClear && (
        <ConfirmDialog
          title="Clear the chat?"
          message="All questions and answers will be deleted from this device."
          confirmLabel="Clear"
          isDestructive
          onConfirm={clearChat}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  conversation: { flex: 1, overflow: 'hidden' },
  footerBar: { borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  footerColumn: { ...CHAT_COLUMN, paddingVertical: 8, gap: 6 },
}));
