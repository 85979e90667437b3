import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/context/ThemeContext';

import { EmptyState } from './EmptyState';

/** Reports an error in rendering, and offers to mount its children again from the start. */
export class ErrorBoundary extends Component<PropsWithChildren<{ onError(error: unknown): void }>> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashNotice onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashNotice({ onRestart }: { onRestart(): void }): ReactNode {
  return (
    <View style={useStyles().screen}>
      <EmptyState
        icon="construct"
        tone="danger"
        title="Something went wrong"
        message="Everything you saved is safe, including items that are waiting to send."
        action={{ label: 'Back to Home', onPress: onRestart }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
