import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../api/ApiError';
import { SPACING } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import { Auseklis } from './Auseklis';
import { Button } from './Button';
import { Icon } from './Icon';

/**
 * Fills the space of missing content, and says what to do next.
 *
 * @param {object} props
 * @param {{label: string, onPress: () => void}} [props.action] Props of the primary button.
 * @param {{label: string, onPress: () => void}} [props.secondaryAction] Props of a text button.
 */
export function EmptyState({ icon, title, message, action, secondaryAction }) {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.state, isLargeText && styles.wideState]}>
      <Auseklis size={112} color="outline">
        <Icon name={icon} size={36} color="textSecondary" />
      </Auseklis>
      <AppText variant="title" centered style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText variant="bodySmall" color="textSecondary" centered>
          {message}
        </AppText>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </View>
    </View>
  );
}

/** Shows why content failed to load, with Retry. */
export function ErrorState({ error, onRetry, loading = false }) {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  useAnnouncement(message);

  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('states.errorTitle')}
      message={message}
      action={{ label: t('common.retry'), onPress: () => onRetry(), loading }}
    />
  );
}

/** An `EmptyState` for a stack screen whose content a retry cannot bring. It leads to the list. */
export function UnavailableState(stateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showInitiatives = () => navigation.popTo('Tabs', { screen: 'Initiatives' });

  return (
    <EmptyState
      action={{ label: t('activity.browse'), onPress: showInitiatives }}
      {...stateProps}
    />
  );
}

/** Invites a visitor to identify. `next` is the route that opens afterwards, if not this screen. */
export function SignedOutState({ icon = 'shield-account-outline', title, message, next }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={icon}
      title={title ?? t('states.signedOutTitle')}
      message={message ?? t('states.signedOutMessage')}
      action={{
        label: t('common.identify'),
        onPress: () => navigation.navigate('Identify', { next }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.SM,
    paddingHorizontal: SPACING.LG,
    paddingVertical: SPACING.XL,
  },
  wideState: { paddingHorizontal: 0 },
  title: { marginTop: SPACING.MD },
  actions: { minWidth: 236, maxWidth: '100%', gap: SPACING.XS, marginTop: SPACING.MD },
});
