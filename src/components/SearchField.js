import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MAX_SEARCH_LENGTH } from '../constants/initiatives';
import { FONTS, RADIUS, SIZES, SPACING, TYPOGRAPHY } from '../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** A search input with a clear button. `label` is its placeholder and accessible name. */
export function SearchField({ label, value, onChangeText }) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();

  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      <Icon name="magnify" size={22} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={dark ? 'dark' : 'light'}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.SM,
    paddingLeft: SPACING.MD,
    borderWidth: 1,
    borderRadius: RADIUS.CONTROL,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.TOUCH_TARGET,
    fontFamily: FONTS.REGULAR,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
