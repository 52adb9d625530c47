import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '../constants/theme';
import { Card } from './Card';

/** One grey block of a skeleton. */
export function SkeletonBlock({ width = '100%', height = 16 }) {
  const { colors } = useTheme();
  return <View style={[styles.block, { width, height, backgroundColor: colors.outline }]} />;
}

/** Pulses its children, and presents them to a screen reader as one loading indicator. */
export function Skeleton({ children }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
    }
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      // A list that holds only a skeleton would otherwise be unreachable by keyboard.
      tabIndex={0}
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

function CardSkeleton() {
  return (
    <Card>
      <SkeletonBlock width="40%" height={14} />
      <SkeletonBlock width="92%" height={18} />
      <SkeletonBlock width="64%" height={18} />
      <SkeletonBlock height={8} />
    </Card>
  );
}

/** The placeholder of a list of cards. */
export function ListSkeleton({ count = 4 }) {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <CardSkeleton key={index} />
      ))}
    </Skeleton>
  );
}

/** The placeholder of a screen with a heading, a card and text. */
export function DetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="45%" height={20} />
      <SkeletonBlock height={28} />
      <SkeletonBlock width="70%" height={28} />
      <CardSkeleton />
      <SkeletonBlock />
      <SkeletonBlock />
      <SkeletonBlock width="80%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.MD },
  block: { borderRadius: RADIUS.BADGE },
});
