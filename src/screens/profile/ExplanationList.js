import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconTile, RowGroup } from '../../components';
import { SPACING } from '../../constants/theme';

/**
 * A card of titled paragraphs, each with an icon.
 *
 * @param {object} props
 * @param {string} props.keyPrefix An item's texts are `<keyPrefix>.<key>.title` and `.text`.
 * @param {{key: string, icon: string, tone: string, values?: object}[]} props.items
 */
export function ExplanationList({ title, keyPrefix, items }) {
  const { t } = useTranslation(undefined, { keyPrefix });

  return (
    <RowGroup title={title}>
      {items.map(({ key, icon, tone, values }) => (
        <View key={key} accessible style={styles.item}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{t(`${key}.title`)}</AppText>
            <AppText variant="bodySmall" color="textSecondary" selectable>
              {t(`${key}.text`, values)}
            </AppText>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACING.MD, paddingVertical: SPACING.LG },
  text: { flex: 1, gap: SPACING.XS },
});
