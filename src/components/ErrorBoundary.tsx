import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ScreenContainer } from './ScreenContainer';
import { StateView } from './StateView';

interface ErrorBoundaryProps {
  children: ReactNode;
  onError(): void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` after a render error, and remounts them on request. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScreenContainer>
        <ScrollView contentContainerClassName="grow">
          <StateView
            icon={TriangleAlert}
            title="Something went wrong"
            message="Your saved places are still on this phone."
            action={{
              label: 'Start again',
              onPress: () => this.setState({ hasError: false }),
            }}
          />
        </ScrollView>
      </ScreenContainer>
    );
  }
}
