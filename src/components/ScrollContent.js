import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { useRefreshControl } from '../hooks/useRefreshControl';

/** A scroll view with the page's padding and spacing. `onRefresh` enables pull to refresh. */
export function ScrollContent({ onRefresh, contentContainerStyle, ...scrollViewProps }) {
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScrollView
      // Lets a hardware keyboard scroll a page that holds only text.
      tabIndex={0}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.MD, padding: SPACING.LG, paddingBottom: SPACING.XL },
});
