import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Composer } from '@/components/assistant/Composer';
import { ConversationList } from '@/components/assistant/ConversationList';
import { StarterQuestions } from '@/components/assistant/StarterQuestions';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useConversation } from '@/hooks/useAssistant';
import { useIsOnline } from '@/hooks/useConnection';

export function AssistantScreen(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { exchanges, isAwaitingReply, sendMessage, retryExchange, clearConversation } = useConversation();
  const hasMessages = exchanges.length > 0;
  const lastResponse = exchanges.at(-1)?.response;
  // The choices of an ambiguous reply are inside its bubble.
  const suggestions = lastResponse && lastResponse.outcome !== 'ambiguous' ? lastResponse.suggestions : [];
  const sendProps = { canSend: isOnline && !isAwaitingReply, onSend: sendMessage };

  return (
    <Screen
      header={
        <ScreenHeader
          title="Assistant"
          trailing={hasMessages && <IconButton icon="create-outline" label="New chat" onPress={clearConversation} />}
        />
      }
      hasConnectionBanner={false}
      controls={
        !isOnline && <Banner tone="warning" icon="cloud-offline-outline" message="The assistant needs a connection" />
      }
    >
      {/* The negative offset moves the footer's inset behind the open keyboard. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.body}>
        {hasMessages ? (
          <ConversationList {...sendProps} exchanges={exchanges} onRetry={retryExchange} />
        ) : (
          <StarterQuestions {...sendProps} />
        )}
        <Composer {...sendProps} suggestions={suggestions} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
