import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme';
import { ErrorState } from './ErrorState';

/** Replaces `children` after a render error, and mounts them again on Retry. Needs no provider. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  // An error before the first screen would otherwise leave the splash screen over the message.
  componentDidCatch() {
    hideSplashScreen();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View style={styles.screen}>
        <ErrorState
          title="Something went wrong"
          message="Everything you've saved is still here. Let's try that again."
          onRetry={() => this.setState({ hasError: false })}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
