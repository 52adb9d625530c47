import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { CONFETTI_COLORS } from '../constants/colors';
import { SPACING } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Auseklis } from './Auseklis';
import { Icon } from './Icon';

const CONFETTI_AREA_HEIGHT = 176;
const ANIMATION = { duration: 1100, easing: Easing.out(Easing.cubic) };

// Multiples of irrational numbers spread the pieces evenly without a visible grid.
const CONFETTI_PIECES = Array.from({ length: 30 }, (_, index) => ({
  left: `${2 + 94 * ((index * 0.7549) % 1)}%`,
  fallDistance: (CONFETTI_AREA_HEIGHT - 24) * ((0.1 + index * 0.5698) % 1),
  rotation: 180 + ((index * 67) % 360),
  color: CONFETTI_COLORS[Math.floor(index / 3) % CONFETTI_COLORS.length],
}));

function ConfettiPiece({ piece, progress }) {
  const { left, fallDistance, rotation, color } = piece;
  const fallStyle = useAnimatedStyle(
    () => ({
      opacity: progress.get(),
      transform: [
        { translateY: fallDistance * progress.get() },
        { rotate: `${rotation * progress.get()}deg` },
      ],
    }),
    [progress, fallDistance, rotation],
  );

  return <Animated.View style={[styles.piece, { left, backgroundColor: color }, fallStyle]} />;
}

/** The top of a success screen: confetti, the star, a `title` and a `message`, with a haptic. */
export function Celebration({ title, message, icon = 'check-bold' }) {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? 1 : 0);
  const starStyle = useAnimatedStyle(
    () => ({ transform: [{ scale: 0.5 + 0.5 * progress.get() }] }),
    [progress],
  );
  useAnnouncement(title);

  useEffect(() => {
    progress.set(withTiming(1, ANIMATION));
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, [progress]);

  return (
    <View style={styles.celebration}>
      <View aria-hidden style={styles.confettiArea}>
        {CONFETTI_PIECES.map((piece) => (
          <ConfettiPiece key={piece.left} piece={piece} progress={progress} />
        ))}
        <Animated.View style={starStyle}>
          <Auseklis size={104}>
            <Icon name={icon} size={40} color="background" />
          </Auseklis>
        </Animated.View>
      </View>
      <AppText variant="heading" centered>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" centered>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  celebration: { gap: SPACING.SM, marginBottom: SPACING.XS },
  confettiArea: {
    height: CONFETTI_AREA_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginBottom: SPACING.SM,
  },
  piece: { position: 'absolute', top: 0, width: 7, height: 12, borderRadius: 2 },
});
