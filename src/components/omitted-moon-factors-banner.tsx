import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { t } from '../i18n/i18n';
import { natalContextAtom } from '../state/profile';
import { Banner } from '../ui/banner';

/** Names the Moon factors that an unknown birth time omits. Renders nothing with a known time. */
export function OmittedMoonFactorsBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { moonNakshatra, moonSign } = useAtomValue(natalContextAtom);
  if (moonNakshatra !== null) {
    return null;
  }
  return (
    <Banner
      message={t(
        moonSign === null ? 'almanac.moon.withoutFactors' : 'almanac.moon.withoutTarabala',
      )}
      action={{
        label: t('almanac.moon.addBirthTime'),
        onPress: () => navigation.navigate('BirthDetails'),
      }}
    />
  );
}
