import {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {RowCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {contentStyles} from '../../components/Screen';
import {useBooksQuery} from '../../context/useBooksQuery';
import type {Prompt} from '../../services/assistant/query';
import {listStarterPrompts} from '../../services/assistant/suggestions';

/** The empty conversation, with questions about the user's own books. */
export function Welcome({onAsk}: {onAsk: (prompt: Prompt) => void}): ReactNode {
  const promptsQuery = useBooksQuery(['assistantStarterPrompts'], listStarterPrompts);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyles.list}>
      <EmptyState
        illustration="message-check-outline"
        title="Ask about your books"
        message="Every figure is checked against your entries, and nothing leaves this phone."
      />
      <QueryView query={promptsQuery}>
        {prompts => (
          <RowCard>
            {prompts.map(prompt => (
              <ListRow
                key={prompt.label}
                title={prompt.label}
                hasChevron
                onPress={() => onAsk(prompt)}
              />
            ))}
          </RowCard>
        )}
      </QueryView>
    </ScrollView>
  );
}
