import { useAtomValue, useSetAtom } from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { useSubmit } from '../../components/use-submit';
import { t } from '../../i18n/i18n';
import { settingsAtom, updateSettingsAtom } from '../../state/settings';
import { useTimeFormatter } from '../../state/time-formatter';
import { SegmentedControl } from '../../ui/segmented-control';
import { IconTile } from './icon-tile';
import { SettingBlock } from './setting-block';

const EXAMPLE_TIME = '18:30';
const OPTIONS = [
  { value: null, label: t('settings.clockFormat.device') },
  { value: false, label: t('settings.clockFormat.twelveHour') },
  { value: true, label: t('settings.clockFormat.twentyFourHour') },
];

export function ClockFormatSetting(): ReactElement {
  const { uses24HourClock } = useAtomValue(settingsAtom);
  const { formatClockTime } = useTimeFormatter();
  const submitSettings = useSubmit(useSetAtom(updateSettingsAtom));
  const title = t('settings.clockFormat.title');
  const exampleKey = uses24HourClock === null ? 'deviceExample' : 'example';

  return (
    <SettingBlock
      leading={<IconTile icon={Clock} color="moon" />}
      title={title}
      subtitle={t(`settings.clockFormat.${exampleKey}`, { time: formatClockTime(EXAMPLE_TIME) })}
    >
      <SegmentedControl
        label={title}
        options={OPTIONS}
        value={uses24HourClock}
        onChange={(value) => submitSettings({ uses24HourClock: value })}
      />
    </SettingBlock>
  );
}
