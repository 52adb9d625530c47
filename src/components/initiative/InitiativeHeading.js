import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { formatDate } from '../../utils/format';
import { AppText } from '../AppText';
import { InitiativeMeta } from './InitiativeMeta';

/**
 * The top of an initiative's page: addressee, status, title and author.
 * `topic`, `published_at` and `author_display_name` may be absent, as they are in a draft.
 *
 * @param {object} props
 * @param {string} [props.detail] Replaces the topic's name after the addressee.
 * @param {import('react').ReactNode} [props.badge] Replaces the status badge; null hides it.
 */
export function InitiativeHeading({ initiative, detail, badge }) {
  const { t } = useTranslation();
  const { topic, title, author_display_name: authorName, published_at: publishedAt } = initiative;

  return (
    <View style={styles.heading}>
      <InitiativeMeta
        initiative={initiative}
        detail={detail ?? (topic && t(`topic.${topic}`))}
        badge={badge}
      />
      <AppText variant="heading" selectable>
        {title}
      </AppText>
      {Boolean(authorName || publishedAt) && (
        <AppText variant="caption" color="textSecondary">
          {authorName ? (
            <>
              {t('initiative.authorPrefix')} <AppText variant="captionStrong">{authorName}</AppText>
              {publishedAt && ' · '}
            </>
          ) : null}
          {publishedAt && formatDate(publishedAt)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.MD },
});
