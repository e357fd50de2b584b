import type { HoraLord } from '../astronomy/planet';
import type { CivilDate } from '../time/civil-date';
import type { Interval } from '../time/instant';
import type { Choghadiya, ChoghadiyaName } from './choghadiya';
import type { Hora } from './hora';
import type { InauspiciousPeriodName } from './inauspicious-period';

/** The intersection of one hora and one choghadiya: the unit that is scored. */
export interface Segment extends Interval {
  /** The date of the Vedic day, which after midnight differs from the civil date of start. */
  date: CivilDate;
  horaIndex: number;
  horaLord: HoraLord;
  dayLord: HoraLord;
  choghadiya: ChoghadiyaName;
  inauspiciousPeriod: InauspiciousPeriodName | null;
}

interface DayDivisions {
  date: CivilDate;
  dayLord: HoraLord;
  horas: Hora[];
  choghadiyas: Choghadiya[];
}

/** Returns the 32 segments in time order. Each choghadiya overlaps exactly two horas. */
export function computeSegments({ date, dayLord, horas, choghadiyas }: DayDivisions): Segment[] {
  const horasPerChoghadiya = horas.length / choghadiyas.length;
  return choghadiyas.flatMap((choghadiya) => {
    const firstHoraIndex = Math.floor(choghadiya.index * horasPerChoghadiya);
    return horas.slice(firstHoraIndex, firstHoraIndex + 2).map((hora) => ({
      start: Math.max(hora.start, choghadiya.start),
      end: Math.min(hora.end, choghadiya.end),
      date,
      horaIndex: hora.index,
      horaLord: hora.lord,
      dayLord,
      choghadiya: choghadiya.name,
      inauspiciousPeriod: choghadiya.inauspiciousPeriod,
    }));
  });
}
