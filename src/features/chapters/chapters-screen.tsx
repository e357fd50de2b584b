import { useNavigation } from '@react-navigation/native';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GuidanceNote } from '../../components/guidance-note';
import { TabHeader } from '../../components/tab-header';
import { t } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { SPACING } from '../../ui/theme';
import { ApproximateDatesBanner } from './approximate-dates-banner';
import { CurrentChapter } from './current-chapter';
import { DashaTimeline } from './dasha-timeline';
import { SadeSatiCard } from './sade-sati-card';

export function ChaptersScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      safeEdges={['top']}
      header={<TabHeader title={t('navigation.tabs.Chapters')} />}
      contentStyle={styles.content}
    >
      <CurrentChapter />
      <ApproximateDatesBanner />
      <DashaTimeline />
      <SadeSatiCard onPress={() => navigation.navigate('SadeSati')} />
      <Button
        variant="secondary"
        icon={RotateCcwClock}
        label={t('chapters.validate')}
        onPress={() => navigation.navigate('Validator')}
      />
      <GuidanceNote />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: 0 },
});
