import type { ReactElement } from 'react';

import { FactorList } from '../../components/factor-list';
import { InauspiciousBanner } from '../../components/inauspicious-banner';
import type { MoonFactors } from '../../domain/timing/moon-factors';
import type { ScoredSegment } from '../../domain/timing/score';
import { t } from '../../i18n/i18n';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

interface RatingFactorsProps {
  rating: ScoredSegment;
  moonFactors?: MoonFactors;
}

export function RatingFactors({ rating, moonFactors }: RatingFactorsProps): ReactElement {
  return (
    <Section title={t('factors.sheetTitle')}>
      <Card>
        {rating.inauspiciousPeriod ? (
          <InauspiciousBanner period={rating.inauspiciousPeriod} />
        ) : (
          <Text>{t(`horas.${rating.horaLord}.summary`)}</Text>
        )}
        <FactorList segment={rating} moonFactors={moonFactors} />
      </Card>
    </Section>
  );
}
