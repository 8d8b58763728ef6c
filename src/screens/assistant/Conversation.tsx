import {FlashList, FlashListRef} from '@shopify/flash-list';
import {ReactNode, useEffect, useRef} from 'react';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {AppText} from '../../components/AppText';
import type {Message} from '../../services/assistant/conversation';
import type {Prompt} from '../../services/assistant/query';
import {createThemedStyles, sizes} from '../../theme';
import {ReplyBubble} from './ReplyBubble';

interface ConversationProps {
  messages: Message[];
  /** The question that is being answered. */
  pendingQuestion?: string;
  onAsk: (prompt: Prompt) => void;
}

interface Exchange {
  question: string;
  message?: Message;
}

export function Conversation({messages, pendingQuestion, onAsk}: ConversationProps): ReactNode {
  const styles = useStyles();
  const list = useRef<FlashListRef<Exchange>>(null);
  const isAnimated = !useReducedMotion();
  const exchanges: Exchange[] = [
    ...messages.map(message => ({question: message.question, message})),
    ...(pendingQuestion === undefined ? [] : [{question: pendingQuestion}]),
  ];
  const lastIndex = exchanges.length - 1;
  const lastId = messages.at(-1)?.id;

  // Scrolling to the question, not to the end, keeps the start of a long answer in view.
  useEffect(() => {
    list.current?.scrollToIndex({index: lastIndex, animated: isAnimated});
  }, [lastIndex, lastId, isAnimated]);

  return (
    <FlashList
      ref={list}
      data={exchanges}
      initialScrollIndex={lastIndex}
      keyExtractor={({message}) => String(message?.id ?? 'pending')}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      renderItem={({item: {question, message}}) => (
        <View style={styles.exchange}>
          <View style={styles.question}>
            <AppText color="onPrimary" selectable>
              {question}
            </AppText>
          </View>
          <ReplyBubble key={message?.id} message={message} onAsk={onAsk} />
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  list: {paddingHorizontal: sizes.screenMargin, paddingBottom: 12},
  exchange: {gap: 12, paddingTop: 12},
  question: {
    alignSelf: 'flex-end',
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 16,
    borderBottomRightRadius: 4,
    backgroundColor: colors.primary,
  },
}));
