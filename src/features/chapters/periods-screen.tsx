import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { GlossaryLinks } from '../../components/glossary-term';
import { GuidanceNote } from '../../components/guidance-note';
import { t } from '../../i18n/i18n';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ApproximateDatesBanner } from './approximate-dates-banner';
import { lifetimeMahadashasAtom } from './chapters-state';
import { MahadashaCard } from './mahadasha-card';

export function PeriodsScreen(): ReactElement {
  const mahadashas = useAtomValue(lifetimeMahadashasAtom);
  return (
    <Screen>
      <Text color="textSecondary">{t('chapters.periods.introduction')}</Text>
      <ApproximateDatesBanner />
      <Column gap="sm">
        {mahadashas.map((mahadasha) => (
          <MahadashaCard key={mahadasha.start} mahadasha={mahadasha} />
        ))}
      </Column>
      <Text variant="caption" color="textSecondary">
        {t('chapters.periods.lengthNote')}
      </Text>
      <GlossaryLinks terms={['vimshottari', 'mahadasha', 'antardasha', 'rahu', 'ketu']} />
      <GuidanceNote />
    </Screen>
  );
}
