import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { ChapterPanel } from '../../components/chapter-panel';
import { t } from '../../i18n/i18n';
import { currentAntardashaAtom, currentMahadashaAtom } from '../../state/profile';
import { useTimeFormatter } from '../../state/time-formatter';
import { IconButton } from '../../ui/icon-button';
import { coarseInstantAtom } from './chapters-state';

export function CurrentChapter(): ReactElement {
  const navigation = useNavigation();
  const formatter = useTimeFormatter();
  const mahadasha = useAtomValue(currentMahadashaAtom);
  const antardasha = useAtomValue(currentAntardashaAtom);
  const now = useAtomValue(coarseInstantAtom);
  return (
    <ChapterPanel
      mahadasha={mahadasha}
      antardasha={antardasha}
      instant={now}
      formatter={formatter}
      action={
        <IconButton
          icon={Share}
          label={t('chapters.current.share')}
          onPress={() => navigation.navigate('Share', { card: 'chapter' })}
        />
      }
    />
  );
}
