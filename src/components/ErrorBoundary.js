import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SPACING } from '../constants/theme';
import { EmptyState } from './EmptyState';

function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('states.crashTitle')}
          message={t('states.crashMessage')}
          action={{ label: t('states.restart'), onPress: onRestart }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

/** Replaces children that threw while rendering with a screen that calls `onReset` and remounts them. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleRestart = () => {
    this.props.onReset?.();
    this.setState({ hasError: false });
  };

  render() {
    return this.state.hasError ? (
      <CrashScreen onRestart={this.handleRestart} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.LG },
});
