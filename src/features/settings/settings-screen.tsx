import { useAtomValue } from 'jotai';
import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import BookA from 'lucide-react-native/icons/book-a';
import Orbit from 'lucide-react-native/icons/orbit';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AlertSettings } from '../../database/settings';
import { t } from '../../i18n/i18n';
import type { RootScreenProps } from '../../routes';
import { settingsAtom } from '../../state/settings';
import { ListCard } from '../../ui/card';
import { Deferred } from '../../ui/deferred';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SPACING } from '../../ui/theme';
import { ActiveHoursSetting } from './active-hours-setting';
import { ClockFormatSetting } from './clock-format-setting';
import { IconTile } from './icon-tile';
import { LocationSettings } from './location-settings';
import { ProfileSummary } from './profile-summary';
import { ResetButton } from './reset-button';

/** Computes nothing from the profile or the city, so that it opens when either is at fault. */
export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { alerts } = useAtomValue(settingsAtom);
  return (
    <Screen contentStyle={styles.content}>
      <ProfileSummary onPress={() => navigation.navigate('BirthDetails')} />
      <Section title={t('settings.sections.location')}>
        <LocationSettings />
      </Section>
      <Section title={t('settings.sections.time')}>
        <ListCard>
          <ListRow
            leading={<IconTile icon={Bell} color="mars" />}
            title={t('navigation.titles.Alerts')}
            subtitle={describeAlerts(alerts)}
            onPress={() => navigation.navigate('Alerts')}
          />
          <ClockFormatSetting />
          <ActiveHoursSetting />
        </ListCard>
      </Section>
      <Deferred>
        <Section title={t('settings.sections.reference')}>
          <ListCard>
            <ListRow
              leading={<IconTile icon={BookA} color="jupiter" />}
              title={t('navigation.titles.Glossary')}
              subtitle={t('settings.links.glossary')}
              onPress={() => navigation.navigate('Glossary')}
            />
            <ListRow
              leading={<IconTile icon={Orbit} color="saturn" />}
              title={t('navigation.titles.Method')}
              subtitle={t('settings.links.method')}
              onPress={() => navigation.navigate('Method')}
            />
          </ListCard>
        </Section>
        <Section title={t('settings.sections.data')}>
          <ListCard>
            <ListRow
              leading={<IconTile icon={Archive} color="moon" />}
              title={t('navigation.titles.Backup')}
              subtitle={t('settings.links.backup')}
              onPress={() => navigation.navigate('Backup')}
            />
            <ListRow
              leading={<IconTile icon={ShieldCheck} color="mercury" />}
              title={t('navigation.titles.Privacy')}
              subtitle={t('settings.links.privacy')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </ListCard>
        </Section>
        <ResetButton />
      </Deferred>
    </Screen>
  );
}

function describeAlerts({ horaLords, ...switches }: AlertSettings): string {
  const count = [horaLords.length > 0, ...Object.values(switches)].filter(Boolean).length;
  return count === 0 ? t('settings.alerts.none') : t('settings.alerts.enabled', { count });
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xxl },
});
