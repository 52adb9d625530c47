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
          <View style={styles.heading}>
            <IconTile icon={icon} tone={tone} size={32} />
            <AppText variant="bodyStrong" style={styles.title}>
              {t(`${key}.title`)}
            </AppText>
          </View>
          <AppText variant="bodySmall" color="textSecondary" selectable>
            {t(`${key}.text`, values)}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.SM, paddingVertical: SPACING.LG },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.MD },
  title: { flex: 1 },
});
