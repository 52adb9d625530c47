import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScrollContent, SegmentedControl, SignedOutState } from '../../components';
import { SPACING } from '../../constants/theme';
import { useIsSignedIn } from '../../stores/sessionStore';
import { MyInitiativesList } from '../drafts/MyInitiativesList';
import { FollowingList } from './FollowingList';
import { SignedList } from './SignedList';

const SEGMENT_LISTS = { signed: SignedList, following: FollowingList, mine: MyInitiativesList };
const SEGMENTS = Object.keys(SEGMENT_LISTS);

/** Params: `segment`, one of `signed` (the default), `following` and `mine`. */
export function ActivityScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const segment = SEGMENTS.find((name) => name === route.params?.segment) ?? 'signed';
  const SegmentList = SEGMENT_LISTS[segment];

  if (!isSignedIn) {
    return (
      <ScrollContent>
        <SignedOutState
          title={t('activity.signedOutTitle')}
          message={t('activity.signedOutMessage')}
        />
      </ScrollContent>
    );
  }

  return (
    <View style={styles.screen}>
      <View style={styles.segments}>
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`activity.segments.${value}`) }))}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      </View>
      <SegmentList />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  segments: { paddingHorizontal: SPACING.LG, paddingTop: SPACING.LG },
});
