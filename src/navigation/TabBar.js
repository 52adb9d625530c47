import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, Text, View } from 'react-native';

import { Touchable } from '../components';
import { TAB_BAR_COLORS } from '../constants/colors';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING, TYPOGRAPHY } from '../constants/theme';

const TAB_ICONS = {
  Initiatives: 'file-sign',
  News: 'newspaper-variant-outline',
  Activity: 'checkbox-marked-circle-outline',
  Profile: 'account-outline',
};

function TabButton({ icon, label, isSelected, onPress }) {
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <MaterialCommunityIcons
          aria-hidden
          name={icon}
          size={22}
          color={isSelected ? TAB_BAR_COLORS.background : TAB_BAR_COLORS.inactive}
        />
      </View>
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** The black bottom bar. It receives the `tabBar` props of the bottom tab navigator. */
export function TabBar({ state, descriptors, navigation, insets }) {
  function handleTabPress(route) {
    // A list scrolls to its top on this event when its tab is already selected.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          icon={TAB_ICONS[route.name]}
          label={descriptors[route.key].options.title}
          isSelected={index === state.index}
          onPress={() => handleTabPress(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: TAB_BAR_COLORS.background },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.XS, paddingVertical: SPACING.SM },
  indicator: {
    width: 60,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.PILL,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: TAB_BAR_COLORS.active },
  label: { ...TYPOGRAPHY.tab, color: TAB_BAR_COLORS.inactive },
  selectedLabel: { color: TAB_BAR_COLORS.active },
});
