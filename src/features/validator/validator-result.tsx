import { useAtomValue } from 'jotai';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useMemo } from 'react';

import { GlossaryLinks } from '../../components/glossary-term';
import { GuidanceNote } from '../../components/guidance-note';
import { computePastEventReport } from '../../domain/past-event-report';
import { joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { createTimeFormatter } from '../../i18n/time-formatter';
import { profileAtom } from '../../state/profile';
import { uses24HourClockAtom } from '../../state/settings';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { DashaPanel } from './dasha-panel';
import { HoraCard } from './hora-card';
import { formatEntryText } from './report-text';
import { SadeSatiCard } from './sade-sati-card';
import { SaveEntryFooter } from './save-entry-footer';
import { TransitGrid } from './transit-grid';
import type { PastEvent } from './validator-form-values';

interface ValidatorResultProps {
  pastEvent: PastEvent;
  onChange(): void;
}

export function ValidatorResult({ pastEvent, onChange }: ValidatorResultProps): ReactElement {
  const { instant, city, description } = pastEvent;
  const { birth } = useAtomValue(profileAtom);
  const formatter = createTimeFormatter(city.timeZone, useAtomValue(uses24HourClockAtom));
  const report = useMemo(
    () => computePastEventReport(birth, instant, city),
    [birth, instant, city],
  );
  const entryText = formatEntryText(pastEvent, { report, formatter });

  return (
    <Screen footer={<SaveEntryFooter pastEvent={pastEvent} text={entryText} />}>
      <Row gap="sm">
        <Column isFlexible>
          <Text role="heading" variant="heading">
            {description || formatter.formatDate(instant, 'long')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails([
              formatter.formatDate(instant, description ? 'short' : 'weekdayName'),
              formatter.formatTime(instant),
              city.name,
            ])}
          </Text>
        </Column>
        <IconButton showsLabel icon={Pencil} label={t('validator.change')} onPress={onChange} />
      </Row>
      <DashaPanel report={report} formatter={formatter} />
      <SadeSatiCard report={report} formatter={formatter} />
      <HoraCard report={report} formatter={formatter} cityName={city.name} />
      <TransitGrid transits={report.transits} />
      <GlossaryLinks terms={['mahadasha', 'antardasha', 'sadeSati', 'hora', 'rahu', 'ketu']} />
      <GuidanceNote />
    </Screen>
  );
}
