import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, InlineIcon, Notice } from '../../components';
import { SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';

function listFindings({ isListed, matchesCount, matchesDigest }) {
  return [
    { name: 'code', hasPassed: isListed },
    { name: 'count', hasPassed: matchesCount },
    { name: 'digest', hasPassed: matchesDigest },
  ].filter((finding) => finding.hasPassed !== null);
}

/** Shows the `result` of `inspectReceiptList`, one line for each comparison. */
export function ReceiptCheckResult({ result }) {
  const { t } = useTranslation();
  const findings = listFindings(result);
  const hasPassed = findings.every((finding) => finding.hasPassed);
  const title = t(hasPassed ? 'receipt.passedTitle' : 'receipt.failedTitle');
  // `Notice` announces an error itself.
  useAnnouncement(hasPassed ? title : null);

  return (
    <Notice
      tone={hasPassed ? 'success' : 'error'}
      title={title}
      message={hasPassed ? undefined : t('receipt.failedAdvice')}
    >
      {findings.map(({ name, hasPassed: isMatch }) => (
        <View key={name} style={styles.finding}>
          <InlineIcon
            textVariant="bodySmall"
            name={isMatch ? 'check' : 'close'}
            color={isMatch ? 'success' : 'error'}
          />
          <AppText variant="bodySmall" style={styles.findingText}>
            {t(`receipt.${isMatch ? 'passed' : 'failed'}.${name}`, {
              codeCount: result.codeCount,
              signatureCount: result.signatureCount,
            })}
          </AppText>
        </View>
      ))}
    </Notice>
  );
}

const styles = StyleSheet.create({
  finding: { flexDirection: 'row', gap: SPACING.SM },
  findingText: { flex: 1 },
});
