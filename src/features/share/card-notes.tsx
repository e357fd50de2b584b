import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GlossaryLinks, type Term } from '../../components/glossary-term';
import type { ScoredSegment } from '../../domain/timing/score';
import { joinAlternatives } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { getPlanetName } from '../../i18n/names';
import { alternativeMahadashaLordsAtom, hasBirthTimeAtom } from '../../state/profile';
import { Banner } from '../../ui/banner';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

export function SegmentNotes({
  segment: { inauspiciousPeriod },
}: {
  segment: ScoredSegment;
}): ReactElement {
  return <CardNotes terms={inauspiciousPeriod ? [inauspiciousPeriod, 'hora'] : ['hora']} />;
}

export function ChapterNotes(): ReactElement {
  const hasBirthTime = useAtomValue(hasBirthTimeAtom);
  return (
    <>
      {!hasBirthTime && <UnknownTimeBanner />}
      <CardNotes terms={['mahadasha']} />
    </>
  );
}

function UnknownTimeBanner(): ReactElement {
  const alternativeLords = useAtomValue(alternativeMahadashaLordsAtom);
  const message =
    alternativeLords.length > 0
      ? t('share.chapter.alternatives', {
          planets: joinAlternatives(alternativeLords.map(getPlanetName)),
        })
      : t('share.chapter.approximate');
  return <Banner message={message} />;
}

function CardNotes({ terms }: { terms: Term[] }): ReactElement {
  return (
    <Column gap="xs" style={styles.notes}>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('share.privacyNote')}
      </Text>
      <GlossaryLinks terms={terms} />
    </Column>
  );
}

const styles = StyleSheet.create({
  notes: { alignItems: 'center' },
});
