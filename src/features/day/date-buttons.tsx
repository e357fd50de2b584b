import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { CivilDate } from '../../domain/time/civil-date';
import { formatCivilDate } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RADIUS, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** The window width that the header needs with labelled buttons, at the default font size. */
const LABELLED_HEADER_WIDTH = 320;
const MAXIMUM_LABEL_SCALE = 1.2;

/** Returns whether the header has room for the labels of its buttons beside their icons. */
function useShowsLabels(): boolean {
  const { fontScale, width } = useWindowDimensions();
  return width >= LABELLED_HEADER_WIDTH * Math.min(fontScale, MAXIMUM_LABEL_SCALE);
}

export function TodayButton({ onPress }: { onPress(): void }): ReactElement {
  const showsLabel = useShowsLabels();
  return (
    <Touchable aria-label={t('day.backToToday')} hasHaptic onPress={onPress} style={styles.button}>
      <Icon source={Undo2} size={showsLabel ? 15 : 22} color="accent" />
      {showsLabel && (
        <Text variant="labelStrong" color="accent" maxFontSizeMultiplier={MAXIMUM_LABEL_SCALE}>
          {t('common.today')}
        </Text>
      )}
    </Touchable>
  );
}

export function PlannerButton({
  date,
  onPress,
}: {
  date: CivilDate;
  onPress(): void;
}): ReactElement {
  const { colors } = useTheme();
  const showsLabel = useShowsLabels();
  const month = formatCivilDate(date, 'monthAndYearShort');
  return (
    <Touchable
      aria-label={t('day.openPlanner', { month })}
      onPress={onPress}
      style={[styles.button, styles.planner, { backgroundColor: colors.neutralBackground }]}
    >
      <Icon source={CalendarDays} size={17} />
      {showsLabel && (
        <Text variant="label" maxFontSizeMultiplier={MAXIMUM_LABEL_SCALE}>
          {month}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  planner: { paddingHorizontal: 10, borderRadius: RADIUS.input },
});
