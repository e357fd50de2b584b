import type { ReactElement } from 'react';

import { formatDateRange } from '../../components/format-period';
import { SadeSatiStatusCard } from '../../components/sade-sati-status-card';
import { t } from '../../i18n/i18n';
import { getSignName } from '../../i18n/names';
import { Text } from '../../ui/text';
import { formatSadeSatiState, type ReportProps } from './report-text';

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

export function PastSadeSatiCard({ report, formatter }: ReportProps): ReactElement {
  const { sadeSati } = report;
  const alternatives = report.alternativeSadeSatis.map(({ moonSign, state }) =>
    t('validator.sadeSati.alternative', {
      sign: getSignName(moonSign),
      state: formatSadeSatiState(state),
    }),
  );
  return (
    <SadeSatiStatusCard
      status={sadeSati.status}
      subtitle={
        sadeSati.status === 'inactive' ? null : formatDateRange(sadeSati, 'year', formatter)
      }
      alternatives={alternatives}
    >
      <Text color="textSecondary">{formatSummary({ report, formatter })}</Text>
    </SadeSatiStatusCard>
  );
}
