import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';
import { Row } from './ListRow';

/** A statement with a checkbox, for a `RowGroup`. `invalid` marks a required box left unchecked. */
export function CheckboxRow({ label, checked, onChange, invalid = false, disabled = false }) {
  const uncheckedColor = invalid ? 'error' : 'textSecondary';

  return (
    <Row
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <InlineIcon
        textVariant="body"
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={checked ? 'primary' : uncheckedColor}
      />
      <AppText style={styles.label}>{label}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: SPACING.LG },
  label: { flex: 1 },
});
