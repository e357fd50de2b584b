import { useNavigation } from '@react-navigation/native';
import { atom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { joinAlternatives } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { getPlanetName } from '../../i18n/names';
import { alternativeMahadashaLordsAtom, hasBirthTimeAtom } from '../../state/profile';
import { Banner } from '../../ui/banner';

/** A string, so that the banner does not render each minute when the lords are recomputed. */
const messageAtom = atom((get) => {
  const lords = get(alternativeMahadashaLordsAtom);
  const message = t('chapters.approximate.message');
  if (lords.length === 0) {
    return message;
  }
  const planets = joinAlternatives(lords.map(getPlanetName));
  return `${message} ${t('chapters.approximate.alternatives', { planets })}`;
});

/** Renders nothing when the birth time is known. */
export function ApproximateDatesBanner(): ReactElement | null {
  const navigation = useNavigation();
  const hasBirthTime = useAtomValue(hasBirthTimeAtom);
  const message = useAtomValue(messageAtom);
  if (hasBirthTime) {
    return null;
  }
  return (
    <Banner
      title={t('chapters.approximate.title')}
      message={message}
      action={{
        label: t('chart.unknownTime.action'),
        onPress: () => navigation.navigate('BirthDetails'),
      }}
    />
  );
}
