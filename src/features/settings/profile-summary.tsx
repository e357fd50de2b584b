import { useAtomValue } from 'jotai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatBirthDateTime } from '../../components/format-birth';
import { formatCity } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { profileAtom } from '../../state/profile';
import { useTimeFormatter } from '../../state/time-formatter';
import { Divider } from '../../ui/card';
import { GradientCard } from '../../ui/gradient-card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { PanelOrb } from '../../ui/panel-orb';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export function ProfileSummary({ onPress }: { onPress(): void }): ReactElement {
  const { name, birth } = useAtomValue(profileAtom);
  const title = name ?? t('profile.unnamed');
  const dateTime = formatBirthDateTime(birth, useTimeFormatter());
  const city = formatCity(birth.city);
  const actionLabel = t('settings.editBirthDetails');

  return (
    <Touchable aria-label={[actionLabel, title, dateTime, city].join(', ')} onPress={onPress}>
      <GradientCard planet="saturn" style={styles.card}>
        <Row gap="lg">
          <Column isFlexible>
            <Text variant="heading">{title}</Text>
            <Text color="textSecondary">{dateTime}</Text>
            <Text variant="caption" color="textSecondary">
              {city}
            </Text>
          </Column>
          <PanelOrb planet="sun" />
        </Row>
        <Divider />
        <Row isJustified>
          <Text variant="labelStrong" color="accent" style={styles.action}>
            {actionLabel}
          </Text>
          <Icon source={ChevronRight} color="accent" />
        </Row>
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingBottom: SPACING.lg },
  action: { flexShrink: 1 },
});
