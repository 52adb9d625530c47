import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { InitiativeMeta } from './InitiativeMeta';
import { SignatureProgress } from './SignatureProgress';

/**
 * A published initiative in a list. Pressing it opens the detail.
 *
 * @param {object} props
 * @param {object} props.initiative An `InitiativeSummary`.
 * @param {import('react').ReactNode} [props.badge] Replaces the status badge.
 * @param {string} [props.detail] Replaces the time left.
 * @param {(() => void) | null} [props.onPress] Replaces the navigation; null makes the card static.
 * @param {import('react').ReactNode} [props.children] Shown at the end of the card.
 */
export const InitiativeCard = memo(function InitiativeCard({
  initiative,
  badge,
  detail,
  onPress,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRemoved = initiative.status === 'removed';
  const openDetail = () => navigation.navigate('InitiativeDetail', { initiativeId: initiative.id });

  return (
    <Card onPress={onPress === undefined ? openDetail : onPress} style={styles.card}>
      <InitiativeMeta initiative={initiative} badge={badge} />
      <AppText variant="cardTitle">
        {isRemoved ? t('initiative.removedTitle') : initiative.title}
      </AppText>
      {!isRemoved && <SignatureProgress initiative={initiative} detail={detail} />}
      {children}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10 },
});
