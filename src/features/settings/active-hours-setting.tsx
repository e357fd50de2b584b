import { useAtomValue, useSetAtom } from 'jotai';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { TimeField } from '../../components/time-field';
import { useSubmit } from '../../components/use-submit';
import { t } from '../../i18n/i18n';
import { settingsAtom, updateSettingsAtom } from '../../state/settings';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { IconTile } from './icon-tile';
import { SettingBlock } from './setting-block';

const BOUNDS = ['start', 'end'] as const;
/** Narrower than in FieldRow, so that both fields fit inside a card. */
const MINIMUM_FIELD_WIDTH = 132;

export function ActiveHoursSetting(): ReactElement {
  const { activeHours } = useAtomValue(settingsAtom);
  const submitSettings = useSubmit(useSetAtom(updateSettingsAtom));
  const { fontScale } = useWindowDimensions();
  const { start, end } = activeHours;

  return (
    <SettingBlock
      leading={<IconTile icon={Sunrise} color="sun" />}
      title={t('settings.activeHours.title')}
      subtitle={t('settings.activeHours.subtitle')}
    >
      <Row gap="sm" isWrapping>
        {BOUNDS.map((bound) => (
          <TimeField
            key={bound}
            label={t(`settings.activeHours.${bound}`)}
            value={activeHours[bound]}
            onChange={(time) => submitSettings({ activeHours: { ...activeHours, [bound]: time } })}
            style={{ flexGrow: 1, flexShrink: 1, flexBasis: MINIMUM_FIELD_WIDTH * fontScale }}
          />
        ))}
      </Row>
      {end <= start && (
        <Text variant="caption" color="textSecondary">
          {t(end === start ? 'settings.activeHours.allDay' : 'settings.activeHours.overnight')}
        </Text>
      )}
    </SettingBlock>
  );
}
