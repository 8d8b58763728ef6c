import {ReactNode, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useConfirmation} from '../../components/ConfirmDialog';
import {QueryView} from '../../components/QueryView';
import {TabScreen} from '../../components/TabScreen';
import {useDatabase} from '../../context/BooksContext';
import {useFormatter} from '../../context/BusinessContext';
import {usePlatform} from '../../context/PlatformContext';
import {useAction} from '../../context/useAction';
import {useBooksQuery} from '../../context/useBooksQuery';
import {clearConversation, listMessages, sendMessage} from '../../services/assistant/conversation';
import {summariseReply} from '../../services/assistant/formatAnswer';
import type {Prompt} from '../../services/assistant/query';
import {STANDARD_PROMPTS, listFollowUpPrompts} from '../../services/assistant/suggestions';
import {Composer} from './Composer';
import {Conversation} from './Conversation';
import {Welcome} from './Welcome';

export function AssistantScreen(): ReactNode {
  const database = useDatabase();
  const formatter = useFormatter();
  const {localModel} = usePlatform();
  const requestConfirmation = useConfirmation();
  const messagesQuery = useBooksQuery(['assistantMessages'], listMessages);
  const [draft, setDraft] = useState('');
  const [pending, setPending] = useState<{question: string; previousId?: number} | null>(null);
  const lastMessage = messagesQuery.data?.at(-1);

  const send = useAction((prompt: Prompt) => sendMessage({database, localModel}, prompt), {
    onSuccess(reply, {question}) {
      // The draft stays until its question is stored, so that a failure loses nothing.
      setDraft(text => (text.trim() === question ? '' : text));
      AccessibilityInfo.announceForAccessibility(summariseReply(reply, formatter).text);
    },
  });
  const clear = useAction(() => clearConversation(database));

  function askQuestion(prompt: Prompt): void {
    if (!send.isPending) {
      setPending({question: prompt.label, previousId: lastMessage?.id});
      send.run(prompt);
    }
  }

  async function confirmClear(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Clear the conversation?',
      message: 'Your questions and their answers are removed. Your books stay as they are.',
      confirmTitle: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) {
      await clear.run();
    }
  }

  const isWaiting = send.isPending && pending?.previousId === lastMessage?.id;
  const pendingQuestion = isWaiting ? pending?.question : undefined;
  const followUps =
    lastMessage?.reply.status === 'answered' ? listFollowUpPrompts(lastMessage.reply.query) : [];
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <TabScreen
        title="Assistant"
        actions={
          lastMessage
            ? [{icon: 'delete-sweep-outline', label: 'Clear conversation', onPress: confirmClear}]
            : []
        }>
        <View style={styles.fill}>
          <QueryView query={messagesQuery}>
            {messages =>
              messages.length === 0 && pendingQuestion === undefined ? (
                <Welcome onAsk={askQuestion} />
              ) : (
                <Conversation
                  messages={messages}
                  pendingQuestion={pendingQuestion}
                  onAsk={askQuestion}
                />
              )
            }
          </QueryView>
        </View>
        <Composer
          draft={draft}
          onChangeDraft={setDraft}
          prompts={[...followUps, ...STANDARD_PROMPTS]}
          isBusy={send.isPending}
          onAsk={askQuestion}
        />
      </TabScreen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
