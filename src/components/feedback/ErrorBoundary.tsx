import { Component, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import ScreenScaffold from '../layout/ScreenScaffold';
import ScrollBody from '../layout/ScrollBody';
import ActionButton from '../ui/ActionButton';
import EmptyState from './EmptyState';

const TITLE = 'Something went wrong';

interface State {
  hasError: boolean;
}

export default class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    AccessibilityInfo.announceForAccessibility(TITLE);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenScaffold>
        <ScrollBody>
          <EmptyState
            tone="error"
            icon="alert-outline"
            title={TITLE}
            message="This screen couldn’t be shown. Everything you saved is still on this device."
          >
            <ActionButton label="Try again" onPress={() => this.setState({ hasError: false })} />
          </EmptyState>
        </ScrollBody>
      </ScreenScaffold>
    );
  }
}
