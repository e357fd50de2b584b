import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { t } from '../../i18n/i18n';
import { getSignName } from '../../i18n/names';
import { alternativeMoonSignsAtom } from '../../state/moon-sign';
import { Banner } from '../../ui/banner';

export function UnknownTimeBanner(): ReactElement {
  const navigation = useNavigation();
  const alternatives = useAtomValue(alternativeMoonSignsAtom).map((sign) =>
    t('chart.unknownTime.alternativeMoonSign', { sign: getSignName(sign) }),
  );
  return (
    <Banner
      title={t('chart.unknownTime.title')}
      message={[t('chart.unknownTime.message'), ...alternatives].join(' ')}
      action={{
        label: t('chart.unknownTime.action'),
        onPress: () => navigation.navigate('BirthDetails'),
      }}
    />
  );
}
