import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../api/connectivity';
import { SPACING } from '../constants/theme';
import { Button } from './Button';
import { Footnote } from './Notice';

/**
 * A `Button` for an action that needs the server. Offline it is disabled, and "Needs connection"
 * replaces `note`, the small print under it.
 */
export function OnlineButton({ note, noteIcon, disabled = false, ...buttonProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const visibleNote = isOnline ? note : t('common.needsConnection');

  return (
    <View style={styles.container}>
      <Button disabled={disabled || !isOnline} {...buttonProps} />
      {visibleNote ? (
        <Footnote centered icon={isOnline ? noteIcon : undefined}>
          {visibleNote}
        </Footnote>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.SM },
});
