import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { GlossaryLinks } from '../../components/glossary-term';
import { computeTropicalSign } from '../../domain/chart/tropical-sign';
import { t } from '../../i18n/i18n';
import { getSignName } from '../../i18n/names';
import { natalChartAtom } from '../../state/profile';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

export function WesternSignNote(): ReactElement {
  const { birthInstant, placements } = useAtomValue(natalChartAtom);
  const sign = getSignName(placements.sun.sign);
  const westernSign = getSignName(computeTropicalSign(placements.sun.longitude, birthInstant));
  return (
    <Card>
      <Section title={t('chart.westernSign.title')}>
        <Text>
          {sign === westernSign
            ? t('chart.westernSign.same', { sign })
            : t('chart.westernSign.different', { sign, westernSign })}
        </Text>
        <Text color="textSecondary">{t('chart.westernSign.explanation')}</Text>
        <GlossaryLinks terms={['ayanamsa']} />
      </Section>
    </Card>
  );
}
