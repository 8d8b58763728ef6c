import {ReactNode} from 'react';
import {View} from 'react-native';
import {AppTextInput} from '../../components/AppTextInput';
import {Icon} from '../../components/Icon';
import {Pill, PillScroller} from '../../components/Pill';
import {Touchable} from '../../components/Touchable';
import {MAX_QUESTION_LENGTH} from '../../services/assistant/askAssistant';
import type {Prompt} from '../../services/assistant/query';
import {createThemedStyles, sizes} from '../../theme';

interface ComposerProps {
  draft: string;
  onChangeDraft: (text: string) => void;
  prompts: Prompt[];
  isBusy: boolean;
  onAsk: (prompt: Prompt) => void;
}

/** The suggestion chips, the question field and the send button. */
export function Composer({draft, onChangeDraft, prompts, isBusy, onAsk}: ComposerProps): ReactNode {
  const styles = useStyles();
  const question = draft.trim();
  const isDisabled = question === '' || isBusy;

  function submitDraft(): void {
    if (!isDisabled) {
      onAsk({label: question, question});
    }
  }

  return (
    <View style={styles.composer}>
      {/* The key scrolls back to the start when the first chips change. */}
      <PillScroller key={prompts[0]?.label}>
        {prompts.map(prompt => (
          <Pill key={prompt.label} label={prompt.label} onPress={() => onAsk(prompt)} />
        ))}
      </PillScroller>
      <View style={styles.row}>
        <AppTextInput
          aria-label="Question"
          placeholder="Ask about your books"
          value={draft}
          onChangeText={onChangeDraft}
          onSubmitEditing={submitDraft}
          maxLength={MAX_QUESTION_LENGTH}
          returnKeyType="send"
          submitBehavior="blurAndSubmit"
          style={styles.input}
        />
        <Touchable
          aria-label="Send"
          disabled={isDisabled}
          onPress={submitDraft}
          style={[styles.send, isDisabled && styles.disabled]}>
          <Icon name="arrow-up" color="onPrimary" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  composer: {
    gap: 10,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 16,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.input,
  },
  send: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.primary,
  },
  disabled: {opacity: 0.5},
}));
