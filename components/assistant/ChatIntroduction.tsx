import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Attachment } from '../../src/hooks/useAttachment';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ICONS } from '../common/icons';
import { ListRow } from '../common/ListRow';

export const MODEL_SERVICE_NOTICE =
  'Questions go to an online AI model service, without the earlier messages. Answers can be wrong.';

const GENERAL_QUESTIONS = [
  'How do I read Miller indices?',
  'Why are some diffraction peaks absent?',
  'How do FCC and HCP packing differ?',
];
const CRYSTAL_QUESTIONS = [
  'Which structure type is this likely to be?',
  'Which diffraction peaks should I expect?',
  'What is this material used for?',
];
const MOLECULE_QUESTIONS = [
  'Which compounds have this formula?',
  'What is its degree of unsaturation?',
  'What do HOMO and LUMO tell me?',
];

function getSuggestedQuestions(attachment: Attachment | null): readonly string[] {
  if (!attachment?.isOn || attachment.context.formula === '') return GENERAL_QUESTIONS;
  return attachment.context.cell ? CRYSTAL_QUESTIONS : MOLECULE_QUESTIONS;
}

interface ChatIntroductionProps {
  readonly attachment: Attachment | null;
  readonly onAsk: (question: string) => void;
}

export function ChatIntroduction({ attachment, onAsk }: ChatIntroductionProps): ReactElement {
  return (
    <EmptyState icon={ICONS.assistant} title="Ask about structures" message={MODEL_SERVICE_NOTICE}>
      <View style={styles.suggestions}>
        {getSuggestedQuestions(attachment).map((question) => (
          <Card key={question}>
            <ListRow label={question} onPress={() => onAsk(question)} />
          </Card>
        ))}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ suggestions: { width: '100%', maxWidth: 400, marginTop: 12, gap: 8 } });
