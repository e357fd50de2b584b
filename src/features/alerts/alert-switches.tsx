import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSubmit } from '../../components/use-submit';
import type { AlertSettings } from '../../database/settings';
import { getMorningTime } from '../../domain/alerts/alert';
import { hasDailyAlerts, RAHU_KAAL_LEAD_MINUTES } from '../../domain/alerts/daily-alerts';
import type { HoraLord } from '../../domain/astronomy/planet';
import type { NatalContext } from '../../domain/chart/natal-context';
import { t } from '../../i18n/i18n';
import { requestNotificationPermissionAtom } from '../../state/notifications/reconciler';
import { natalContextAtom } from '../../state/profile';
import { settingsAtom, updateSettingsAtom } from '../../state/settings';
import { useTimeFormatter } from '../../state/time-formatter';
import { ListCard } from '../../ui/card';
import { SwitchRow } from '../../ui/switch-row';
import { SPACING } from '../../ui/theme';
import { HoraLordChips } from './hora-lord-chips';

const INITIAL_HORA_LORDS: HoraLord[] = ['jupiter'];

function describeChapterAlerts({ moonNakshatra, moonSign }: NatalContext): string {
  if (moonSign === null) {
    return t('alerts.chapterChanges.withoutMoonSign');
  }
  return t(`alerts.chapterChanges.${moonNakshatra === null ? 'withoutBirthTime' : 'description'}`);
}

export function AlertSwitches(): ReactElement {
  const { alerts, activeHours } = useAtomValue(settingsAtom);
  const natal = useAtomValue(natalContextAtom);
  const morningTime = useTimeFormatter().formatClockTime(getMorningTime(activeHours));
  const updateSettings = useSetAtom(updateSettingsAtom);
  const requestPermission = useSetAtom(requestNotificationPermissionAtom);

  const updateAlerts = useSubmit((changes: Partial<AlertSettings>) => {
    const newAlerts = { ...alerts, ...changes };
    updateSettings({ alerts: newAlerts });
    if (hasDailyAlerts(newAlerts) || newAlerts.chapterChanges) {
      void requestPermission();
    }
  });

  return (
    <ListCard>
      <SwitchRow
        label={t('alerts.morningSummary.label')}
        description={t('alerts.morningSummary.description', { time: morningTime })}
        value={alerts.morningSummary}
        onChange={(morningSummary) => updateAlerts({ morningSummary })}
        style={styles.row}
      />
      <SwitchRow
        label={t('alerts.rahuKaal.label')}
        description={t('alerts.rahuKaal.description', { minutes: RAHU_KAAL_LEAD_MINUTES })}
        value={alerts.rahuKaal}
        onChange={(rahuKaal) => updateAlerts({ rahuKaal })}
        style={styles.row}
      />
      <View style={styles.row}>
        <SwitchRow
          label={t('alerts.horas.label')}
          description={t('alerts.horas.description')}
          value={alerts.horaLords.length > 0}
          onChange={(isEnabled) => updateAlerts({ horaLords: isEnabled ? INITIAL_HORA_LORDS : [] })}
        />
        {alerts.horaLords.length > 0 && (
          <HoraLordChips
            value={alerts.horaLords}
            onChange={(horaLords) => updateAlerts({ horaLords })}
          />
        )}
      </View>
      <SwitchRow
        label={t('alerts.chapterChanges.label')}
        description={describeChapterAlerts(natal)}
        value={alerts.chapterChanges}
        onChange={(chapterChanges) => updateAlerts({ chapterChanges })}
        style={styles.row}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
