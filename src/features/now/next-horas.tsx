import { atom, useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';

import { HoraDetailSheet } from '../../components/hora-detail-sheet';
import { HoraRow } from '../../components/hora-row';
import { MS_PER_DAY } from '../../domain/time/instant';
import { type ScoredHora, scoreHoras } from '../../domain/timing/scored-hora';
import { listVedicDays } from '../../domain/timing/vedic-day';
import { t } from '../../i18n/i18n';
import { currentTimingAtom, currentVedicDayAtom, timingContextAtom } from '../../state/timing';
import { ListCard } from '../../ui/card';
import { Section } from '../../ui/section';

const NEXT_HORA_COUNT = 3;

const nextHorasAtom = atom((get): ScoredHora[] => {
  const start = get(currentTimingAtom)?.hora.end;
  const context = get(timingContextAtom);
  if (start === undefined || !context) {
    return [];
  }
  return listVedicDays({ start, end: start + MS_PER_DAY }, context.location)
    .flatMap((day) => scoreHoras(day, context.natal, null))
    .filter((hora) => hora.start >= start)
    .slice(0, NEXT_HORA_COUNT);
});

export function NextHoras(): ReactElement | null {
  const horas = useAtomValue(nextHorasAtom);
  const abhijit = useAtomValue(currentVedicDayAtom)?.abhijit;
  const [selectedHora, setSelectedHora] = useState<ScoredHora | null>(null);
  if (horas.length === 0) {
    return null;
  }
  return (
    <Section title={t('now.nextHoras')}>
      <ListCard>
        {horas.map((hora) => (
          <HoraRow key={hora.start} hora={hora} onPress={setSelectedHora} />
        ))}
      </ListCard>
      {selectedHora && (
        <HoraDetailSheet
          hora={selectedHora}
          abhijit={abhijit}
          onClose={() => setSelectedHora(null)}
        />
      )}
    </Section>
  );
}
