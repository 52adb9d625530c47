import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollContent } from '../../components';

export function NewsListScreen() {
  const { t } = useTranslation();

  return (
    <ScrollContent>
      <EmptyState icon="newspaper-variant-outline" title={t('tabs.news')} />
    </ScrollContent>
  );
}
