import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { HeroCard, Icon } from '../../components';
import { TOPIC_ICONS } from '../../constants/initiatives';
import { RADIUS, SPACING } from '../../constants/theme';

/** A news item's photo. The ornament, in the linked initiative's colour, shows without one and while it loads. */
export function NewsCover({ item, isThumbnail = false }) {
  const topic = item.initiative_topic;

  return (
    <HeroCard
      aria-hidden
      fill={topic ?? 'accent'}
      style={[styles.cover, isThumbnail ? styles.thumbnail : styles.wide]}
    >
      <Icon
        name={topic ? TOPIC_ICONS[topic] : 'newspaper-variant-outline'}
        size={isThumbnail ? 28 : 44}
        color="onFill"
      />
      {item.image_url && (
        <Image
          source={item.image_url}
          alt=""
          contentFit="cover"
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'flex-end', alignItems: 'flex-start', borderRadius: RADIUS.CONTROL },
  wide: { aspectRatio: 16 / 9, padding: SPACING.LG },
  thumbnail: { width: 80, height: 80, padding: SPACING.MD },
});
