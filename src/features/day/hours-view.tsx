import { useAtomValue } from 'jotai';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GlossaryLinks } from '../../components/glossary-term';
import { GuidanceNote } from '../../components/guidance-note';
import { HoraDetailSheet } from '../../components/hora-detail-sheet';
import { type ScoredHora, scoreHoras } from '../../domain/timing/scored-hora';
import type { VedicDay } from '../../domain/timing/vedic-day';
import { natalContextAtom } from '../../state/profile';
import { currentTimingAtom } from '../../state/timing';
import { Column } from '../../ui/layout';
import { SCREEN_MARGIN, SPACING } from '../../ui/theme';
import { categoryAtom } from './category-chips';
import { HoraTable, HoraTableHeading } from './hora-table';
import { SpecialPeriods } from './special-periods';
import { useHoraScroll } from './use-hora-scroll';

/** The indices of the two table headings among the scroll view's children. */
const HEADING_INDICES = [1, 3];

export function HoursView({ day }: { day: VedicDay }): ReactElement {
  const natal = useAtomValue(natalContextAtom);
  const timing = useAtomValue(currentTimingAtom);
  const category = useAtomValue(categoryAtom);
  const [selectedHora, setSelectedHora] = useState<ScoredHora | null>(null);
  const horas = useMemo(() => scoreHoras(day, natal, category), [day, natal, category]);
  const currentHoraIndex = timing?.day.date === day.date ? timing.hora.index : null;
  const { scrollViewRef, originRef, scrollToAnchor } = useHoraScroll(
    day.date,
    currentHoraIndex !== null,
  );
  const tableProps = useMemo(
    () => ({
      day,
      horas,
      currentHoraIndex,
      onSelect: setSelectedHora,
      onCurrentRowLayout: scrollToAnchor,
    }),
    [day, horas, currentHoraIndex, scrollToAnchor],
  );

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        stickyHeaderIndices={HEADING_INDICES}
        contentContainerStyle={styles.content}
      >
        <View ref={originRef} collapsable={false} style={styles.periods}>
          <SpecialPeriods day={day} />
        </View>
        <HoraTableHeading day={day} half="daytime" />
        <HoraTable half="daytime" {...tableProps} />
        <HoraTableHeading day={day} half="night" />
        <HoraTable half="night" {...tableProps} />
        <Column gap="lg" style={styles.footer}>
          <GlossaryLinks terms={['hora', 'choghadiya']} />
          <GuidanceNote />
        </Column>
      </ScrollView>
      {selectedHora && (
        <HoraDetailSheet
          hora={selectedHora}
          category={category}
          abhijit={day.abhijit}
          onClose={() => setSelectedHora(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN },
  periods: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
});
