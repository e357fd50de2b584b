// Writes the 1899-1969 offsets of each zone for which the system's tzdata differs from
// moment-timezone. Requires zdump and a tzdata build that includes backzone, such as Debian's.
import moment from 'moment-timezone';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { getItem } from '../src/domain/array';
import { encodeAsUtc } from '../src/domain/time/civil-date';
import { containsInstant, MS_PER_SECOND } from '../src/domain/time/instant';
import type { OffsetPeriod } from '../src/domain/time/time-zone';

const OUTPUT_PATH = 'src/domain/time/backzone.generated.json';
const ZONEINFO_DIRECTORY = '/usr/share/zoneinfo';
const START_YEAR = 1899;
const END_YEAR = 1970;
const OVERLAY_INTERVAL = { start: Date.UTC(START_YEAR, 0, 1), end: Date.UTC(END_YEAR, 0, 1) };

/** Throws unless backzone is the only difference between the two data sets. */
function assertMatchingTzdata(): void {
  const path = `${ZONEINFO_DIRECTORY}/tzdata.zi`;
  const source = readFileSync(path, 'utf8');
  const version = /^# version (\S+)/.exec(source)?.[1];
  if (version !== moment.tz.dataVersion) {
    throw new Error(`${path} must have version ${moment.tz.dataVersion}, received ${version}`);
  }
  if (!/^# ddeps .*backzone/m.test(source)) {
    throw new Error(`${path} must be built with PACKRATDATA=backzone`);
  }
}

/** Converts a zdump time ('01', '00:50:20') or offset ('+0530', '-004430') to seconds. */
function parseSeconds(text: string): number {
  const [hours = 0, minutes = 0, seconds = 0] = Array.from(text.matchAll(/\d\d/g), Number);
  const sign = text.startsWith('-') ? -1 : 1;
  return sign * (hours * 3600 + minutes * 60 + seconds);
}

/**
 * Reads the periods of timeZone from `zdump -i`. Its first row has the initial offset; each later
 * row has the local date, time and offset immediately after a transition.
 */
function readSystemPeriods(timeZone: string): OffsetPeriod[] {
  // zdump reports an unknown zone as UTC instead of failing.
  if (!existsSync(`${ZONEINFO_DIRECTORY}/${timeZone}`)) {
    throw new Error(`timeZone "${timeZone}" is missing from ${ZONEINFO_DIRECTORY}`);
  }
  const output = execFileSync('zdump', ['-i', '-c', `${START_YEAR},${END_YEAR}`, timeZone], {
    encoding: 'utf8',
  });
  const rows = output
    .split('\n')
    .filter((line) => line.includes('\t'))
    .map((line) => line.split('\t'));
  return rows.map((row, index) => {
    const nextRow = rows[index + 1];
    return {
      end: nextRow === undefined ? OVERLAY_INTERVAL.end : parseTransitionInstant(nextRow),
      offsetSeconds: parseSeconds(getItem(row, 2)),
    };
  });
}

function parseTransitionInstant(row: string[]): number {
  const timeSeconds = parseSeconds(getItem(row, 1));
  const offsetSeconds = parseSeconds(getItem(row, 2));
  return encodeAsUtc(getItem(row, 0)) + (timeSeconds - offsetSeconds) * MS_PER_SECOND;
}

/** Compares the offsets at the start of the overlay and at every transition of either data set. */
function differsFromMoment(timeZone: string, periods: OffsetPeriod[]): boolean {
  const zone = moment.tz.zone(timeZone);
  if (zone === null) {
    throw new Error(`timeZone "${timeZone}" is missing from moment-timezone`);
  }
  return [OVERLAY_INTERVAL.start, ...zone.untils, ...periods.map(({ end }) => end)]
    .filter((instant) => containsInstant(OVERLAY_INTERVAL, instant))
    .some((instant) => {
      const period = periods.find(({ end }) => instant < end);
      return period?.offsetSeconds !== -Math.round(zone.utcOffset(instant) * 60);
    });
}

assertMatchingTzdata();
const zones: Record<string, OffsetPeriod[]> = {};
for (const timeZone of moment.tz.names()) {
  const periods = readSystemPeriods(timeZone);
  if (differsFromMoment(timeZone, periods)) {
    zones[timeZone] = periods;
  }
}
const source = `IANA tzdata ${moment.tz.dataVersion} with backzone (public domain)`;
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ source, zones })}\n`);
console.log(`Wrote ${Object.keys(zones).length} zones to ${OUTPUT_PATH}`);
