import { useTranslation } from 'react-i18next';

import { AppText, Button, HeroCard, Screen } from '../../components';
import { ExplanationList } from './ExplanationList';

const STEPS = [
  { key: 'propose', icon: 'lightbulb-outline', tone: 'warning' },
  { key: 'sign', icon: 'draw-pen', tone: 'accent' },
  { key: 'threshold', icon: 'flag-checkered', tone: 'success' },
  { key: 'decision', icon: 'bank-outline', tone: 'info' },
];

export function HowItWorksScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <Screen
      title={t('howItWorks.title')}
      footer={
        <Button
          label={t('howItWorks.browse')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Initiatives' })}
        />
      }
    >
      <HeroCard>
        <AppText variant="title" color="onFill">
          {t('howItWorks.headline')}
        </AppText>
        <AppText variant="bodySmall" color="onFillSecondary">
          {t('howItWorks.introduction')}
        </AppText>
      </HeroCard>
      <ExplanationList keyPrefix="howItWorks" items={STEPS} />
    </Screen>
  );
}
