import { useAtomValue } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LocationSheet } from '../../components/location-sheet';
import { HeaderActions } from '../../components/tab-header';
import type { City } from '../../domain/location';
import { formatCivilDate } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { isDevicePositionStaleAtom } from '../../state/device-location';
import { todayAtom } from '../../state/location';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { LARGE_FONT_SCALE, Text } from '../../ui/text';
import { SCREEN_MARGIN, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useDisclosure } from '../../ui/use-disclosure';

export function NowHeader({ city }: { city: City }): ReactElement {
  const today = useAtomValue(todayAtom);
  const isPositionStale = useAtomValue(isDevicePositionStaleAtom);
  const sheet = useDisclosure();
  const caption = isPositionStale
    ? t('now.lastKnownLocation')
    : formatCivilDate(today, 'weekdayLong');
  return (
    <Row isJustified gap="sm" style={styles.header}>
      <Touchable
        aria-label={t('now.changeLocation', { city: city.name })}
        accessibilityValue={{ text: caption }}
        onPress={sheet.open}
        style={styles.shrinkable}
      >
        <Row gap="xs">
          <Text variant="bodyStrong" numberOfLines={1} style={styles.shrinkable}>
            {city.name}
          </Text>
          <Icon source={ChevronDown} size={16} />
        </Row>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
          {caption}
        </Text>
      </Touchable>
      <HeaderActions />
      {sheet.isOpen && <LocationSheet onClose={sheet.close} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  shrinkable: { flexShrink: 1 },
});
