import { useAtomValue } from 'jotai';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { ChapterPanel } from '../../components/chapter-panel';
import { GlossaryLinks } from '../../components/glossary-term';
import { GuidanceNote } from '../../components/guidance-note';
import { computePastEventReport } from '../../domain/past-event-report';
import { joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { createTimeFormatter } from '../../i18n/time-formatter';
import { profileAtom } from '../../state/profile';
import { uses24HourClockAtom } from '../../state/settings';
import { Banner } from '../../ui/banner';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { SPACING } from '../../ui/theme';
import { HoraCard } from './hora-card';
import { PastSadeSatiCard } from './past-sade-sati-card';
import { describeUncertainty, formatEntryText } from './report-text';
import { SaveEntryFooter } from './save-entry-footer';
import { TransitGrid } from './transit-grid';
import type { PastEvent } from './validator-form-values';

interface ValidatorResultProps {
  pastEvent: PastEvent;
  /** The id of the journal entry that holds this result once it is saved. */
  entryId: string;
  onChange(): void;
}

export function ValidatorResult({
  pastEvent,
  entryId,
  onChange,
}: ValidatorResultProps): ReactElement {
  const { instant, city, description } = pastEvent;
  const { birth } = useAtomValue(profileAtom);
  const formatter = createTimeFormatter(city.timeZone, useAtomValue(uses24HourClockAtom));
  const report = useMemo(
    () => computePastEventReport(birth, instant, city),
    [birth, instant, city],
  );
  const entryText = formatEntryText(pastEvent, { report, formatter });

  return (
    <Screen footer={<SaveEntryFooter entryId={entryId} pastEvent={pastEvent} text={entryText} />}>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {description || formatter.formatDate(instant, 'long')}
        </Text>
        <Row gap="sm">
          <Column isFlexible>
            <Text variant="caption" color="textSecondary">
              {joinDetails([
                formatter.formatDate(instant, description ? 'short' : 'weekdayName'),
                formatter.formatTime(instant),
                city.name,
              ])}
            </Text>
          </Column>
          <TextButton
            label={t('validator.change')}
            accessibilityLabel={t('validator.changeLabel')}
            onPress={onChange}
            style={styles.changeButton}
          />
        </Row>
      </Column>
      <ChapterPanel
        mahadasha={report.mahadasha}
        antardasha={report.antardasha}
        instant={instant}
        formatter={formatter}
      />
      {report.isApproximate && (
        <Banner
          title={t('validator.dasha.approximateTitle')}
          message={describeUncertainty(report)}
        />
      )}
      <PastSadeSatiCard report={report} formatter={formatter} />
      <HoraCard report={report} formatter={formatter} cityName={city.name} />
      <TransitGrid transits={report.transits} />
      <GlossaryLinks terms={['sadeSati', 'hora', 'rahu', 'ketu']} />
      <GuidanceNote />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the gaps, so that the row keeps the height of its text.
  changeButton: { marginVertical: -SPACING.md },
});
