import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FONTS, RADIUS, SIZES, SPACING, TYPOGRAPHY } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { formatNumber } from '../utils/format';
import { countCharacters } from '../utils/text';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';

/** A validation message for the control above it. A screen reader announces it. */
export function FieldError({ message }) {
  useAnnouncement(message);

  return message ? (
    <View role="alert" style={styles.error}>
      <InlineIcon textVariant="caption" name="alert-circle" size={16} color="error" />
      <AppText variant="captionStrong" color="error" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  ) : null;
}

function CharacterCounter({ text, limit }) {
  const characterCount = countCharacters(text);
  return (
    <AppText variant="caption" color={characterCount > limit ? 'error' : 'textSecondary'}>
      {`${formatNumber(characterCount)} / ${formatNumber(limit)}`}
    </AppText>
  );
}

/**
 * A labelled text input. Further props, `ref` included, go to `TextInput`.
 *
 * @param {object} props
 * @param {string} props.label Also the accessible name.
 * @param {boolean} [props.hideLabel] For a field that the screen's heading already names.
 * @param {string} [props.hint] Shown while there is no `error`.
 * @param {number} [props.characterLimit] Shows a counter. Longer text is kept, never truncated.
 */
export function TextField({
  label,
  hideLabel = false,
  hint,
  error,
  characterLimit,
  value,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors, dark } = useTheme();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outlineControl;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        onFocus={handleFocus}
        onBlur={handleBlur}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text, backgroundColor: colors.surface },
          { borderColor: error ? colors.error : validBorderColor },
          style,
        ]}
        {...inputProps}
      />
      {Boolean(error || hint || characterLimit) && (
        <View style={!isLargeText && styles.footer}>
          <View style={!isLargeText && styles.message}>
            <FieldError message={error} />
            {hint && !error && (
              <AppText variant="caption" color="textSecondary">
                {hint}
              </AppText>
            )}
          </View>
          {characterLimit && <CharacterCounter text={value ?? ''} limit={characterLimit} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.SM },
  input: {
    minHeight: SIZES.BUTTON,
    paddingHorizontal: SPACING.LG,
    paddingVertical: SPACING.MD,
    borderWidth: 1.5,
    borderRadius: RADIUS.CONTROL,
    fontFamily: FONTS.REGULAR,
    fontSize: TYPOGRAPHY.body.fontSize,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 140,
    // A taller field would push its counter and error under the keyboard.
    maxHeight: 260,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: 'top',
  },
  footer: { flexDirection: 'row', gap: SPACING.MD },
  message: { flex: 1 },
  error: { flexDirection: 'row', gap: SPACING.XS },
  errorText: { flex: 1 },
});
