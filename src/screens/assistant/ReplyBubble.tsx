import {ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Pill, PillGroup} from '../../components/Pill';
import {UNVERIFIED_TEXT} from '../../services/assistant/answer';
import type {Message} from '../../services/assistant/conversation';
import type {Prompt} from '../../services/assistant/query';
import {createThemedStyles, useColors} from '../../theme';
import {AnswerView} from './AnswerView';

interface ReplyBubbleProps {
  /** Absent while the reply is being worked out. */
  message?: Message;
  onAsk: (prompt: Prompt) => void;
}

export function ReplyBubble({message, onAsk}: ReplyBubbleProps): ReactNode {
  const styles = useStyles();
  const {accent} = useColors();
  if (message === undefined) {
    return (
      <View style={[styles.bubble, styles.line, styles.compact]}>
        <ActivityIndicator aria-label="Working" color={accent} />
        <AppText color="secondary">Checking your books…</AppText>
      </View>
    );
  }
  const {reply, createdAt} = message;
  return (
    <View style={styles.bubble}>
      {reply.status === 'answered' && <AnswerView answer={reply.answer} createdAt={createdAt} />}
      {reply.status === 'unsupported' && (
        <>
          <AppText>{reply.text}</AppText>
          <PillGroup>
            {reply.prompts.map(prompt => (
              <Pill key={prompt.question} label={prompt.label} onPress={() => onAsk(prompt)} />
            ))}
          </PillGroup>
        </>
      )}
      {reply.status === 'unverified' && (
        <>
          <View style={styles.line}>
            <Icon name="shield-alert-outline" size={20} color="warning" />
            <AppText variant="strong" color="warning" style={styles.title}>
              {UNVERIFIED_TEXT}
            </AppText>
          </View>
          <AppText variant="caption">
            Its figures did not match your entries, so it is not shown. Ask again, or look in
            Reports.
          </AppText>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: {
    width: '94%',
    gap: 8,
    padding: 14,
    borderRadius: 16,
    borderBottomLeftRadius: 4,
    backgroundColor: colors.card,
  },
  compact: {width: 'auto', alignSelf: 'flex-start'},
  line: {flexDirection: 'row', alignItems: 'center', gap: 8},
  title: {flex: 1},
}));
