import { useAtomValue } from 'jotai';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';

import { CityPrompt } from '../../components/city-prompt';
import { PolarNotice } from '../../components/polar-notice';
import { t } from '../../i18n/i18n';
import type { RootScreenProps } from '../../routes';
import { currentCityAtom } from '../../state/location';
import { currentTimingAtom } from '../../state/timing';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { ArchetypeCard } from './archetype-card';
import { CardFrame } from './card-frame';
import { ChapterNotes, SegmentNotes } from './card-notes';
import { ChapterCard } from './chapter-card';
import { HoraCard } from './hora-card';
import { ShareButton } from './share-button';

const CARD_TYPE_OPTIONS = (['hora', 'archetype', 'chapter'] as const).map((value) => ({
  value,
  label: t(`share.cardTypes.${value}`),
}));

export function ShareScreen({ route }: RootScreenProps<'Share'>): ReactElement {
  const [cardType, setCardType] = useState(route.params.card);
  const city = useAtomValue(currentCityAtom);
  const segment = useAtomValue(currentTimingAtom)?.segment;
  const cardRef = useRef<View>(null);
  const header = (
    <SegmentedControl
      label={t('share.cardType')}
      options={CARD_TYPE_OPTIONS}
      value={cardType}
      onChange={setCardType}
    />
  );
  const footer = <ShareButton cardRef={cardRef} />;

  if (cardType === 'chapter') {
    return (
      <Screen header={header} footer={footer} contentStyle={styles.content}>
        <CardFrame ref={cardRef}>
          <ChapterCard />
        </CardFrame>
        <ChapterNotes />
      </Screen>
    );
  }
  if (!segment) {
    return <Screen header={header}>{city ? <PolarNotice city={city} /> : <CityPrompt />}</Screen>;
  }
  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      <CardFrame ref={cardRef}>
        {cardType === 'hora' ? <HoraCard segment={segment} /> : <ArchetypeCard segment={segment} />}
      </CardFrame>
      <SegmentNotes segment={segment} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
