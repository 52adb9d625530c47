import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Auseklis, Chip, HeaderBar } from '../components';
import { SPACING } from '../constants/theme';
import { InboxBell } from '../screens/notifications/InboxBell';

/** The header of every tab: the logo or `title`, Donate, and the inbox bell. */
export function TabHeader({ title, showLogo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HeaderBar>
      <View style={styles.heading}>
        {showLogo && <Auseklis />}
        <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
          {showLogo ? 'Rosini' : title}
        </AppText>
      </View>
      <Chip
        icon="heart"
        iconColor="accent"
        label={t('common.donate')}
        onPress={() => navigation.navigate('Donate')}
      />
      <InboxBell />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.SM,
    paddingLeft: SPACING.MD,
    paddingRight: SPACING.XS,
  },
  title: { flexShrink: 1 },
});
