import type { ReactElement } from 'react';

import { t } from '../../i18n/i18n';
import { getSignName } from '../../i18n/names';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { CardHeading } from './card-heading';
import { formatSadeSatiState, formatYears, type ReportProps } from './report-text';

function formatSummary({ report: { sadeSati }, formatter }: ReportProps): string {
  switch (sadeSati.status) {
    case 'active':
      return t('validator.sadeSati.active', {
        phase: t(`sadeSati.phases.${sadeSati.phase}.title`),
        percent: Math.floor(sadeSati.elapsedPercent),
      });
    case 'paused':
      return t('validator.sadeSati.paused', {
        date: formatter.formatDate(sadeSati.resumeInstant, 'monthAndYear'),
      });
    case 'inactive':
      return t('validator.sadeSati.inactive');
  }
}

export function SadeSatiCard(props: ReportProps): ReactElement {
  const { sadeSati, alternativeSadeSatis } = props.report;
  return (
    <Card>
      <CardHeading
        planet="saturn"
        title={t('sadeSati.title')}
        subtitle={
          sadeSati.status === 'inactive'
            ? t('sadeSati.subtitle')
            : formatYears(sadeSati, props.formatter)
        }
        trailing={<Badge tone="neutral" label={t(`sadeSati.statuses.${sadeSati.status}`)} />}
      />
      <Text color="textSecondary">{formatSummary(props)}</Text>
      {alternativeSadeSatis.map(({ moonSign, state }) => (
        <Banner
          key={moonSign}
          title={t('validator.sadeSati.alternativeTitle', { sign: getSignName(moonSign) })}
          message={t('validator.sadeSati.alternative', { state: formatSadeSatiState(state) })}
        />
      ))}
    </Card>
  );
}
