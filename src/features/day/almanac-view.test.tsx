import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../test/support/builders';
import { DELHI, PUNE, TROMSO } from '../../../test/support/cities';
import { renderDay, selectOption } from '../../../test/support/day-steps';

async function openAlmanac(options = {}) {
  const { user } = await renderDay(options);
  await selectOption(user, 'Almanac');
  return user;
}

function buildProfileWithoutTime(date) {
  return buildProfile({ birth: { date, time: null, city: PUNE, utcOffsetSeconds: null } });
}

describe('against Drik Panchang for New Delhi', () => {
  function openPublishedDay(date) {
    const settings = { manualCity: DELHI, uses24HourClock: true };
    return openAlmanac({ now: `${date}T15:00:00+05:30`, settings });
  }

  function parseMinutes(text) {
    return [...text.matchAll(/(\d\d):(\d\d)/g)].map(
      ([, hours, minutes]) => 60 * Number(hours) + Number(minutes),
    );
  }

  it.each([
    ['2022-01-24', 'Rahu Kaal: 08:33 – 09:53'],
    ['2022-01-24', 'Yamaganda: 11:13 – 12:33'],
    ['2022-01-24', 'Abhijit: 12:12 – 12:55'],
    ['2022-01-24', 'Nakshatra: Hasta until 11:15'],
    ['2022-01-24', 'Tithi: Krishna Shashthi until 08:43'],
    ['2022-01-26', 'Rahu Kaal: 12:34 – 13:54'],
    ['2022-01-26', 'Yamaganda: 08:33 – 09:53'],
    ['2022-01-26', 'Nakshatra: Swati until 10:07'],
    ['2022-01-26', 'Tithi: Krishna Navami until 04:34 tomorrow'],
  ])('on %s shows "%s" within one minute', async (date, expectedText) => {
    const pattern = new RegExp(`^${expectedText.replace(/\d/g, '\\d')}`);

    await openPublishedDay(date);

    const shownMinutes = parseMinutes(screen.getByLabelText(pattern).props.accessibilityLabel);
    const errors = parseMinutes(expectedText).map((minutes, index) =>
      Math.abs(shownMinutes[index] - minutes),
    );
    expect(Math.max(...errors)).toBeLessThanOrEqual(1);
  });

  it('shows the sunrise and sunset', async () => {
    await openPublishedDay('2022-01-26');

    expect(screen.getByText('Sunrise 07:12')).toBeOnTheScreen();
    expect(screen.getByText('Sunset 17:55')).toBeOnTheScreen();
  });

  it('shows no Abhijit on a Wednesday', async () => {
    await openPublishedDay('2022-01-26');

    expect(screen.getByLabelText('Abhijit: None on Wednesdays')).toBeOnTheScreen();
  });
});

describe('panchanga', () => {
  it('dates the end times of a picked date instead of saying tomorrow', async () => {
    const user = await openAlmanac();

    await selectOption(user, 'Wednesday, 13 January');

    expect(screen.getByLabelText(/Shukla Shashthi until 1:59 pm on 14 Jan$/)).toBeOnTheScreen();
  });

  it('starts at midnight on a polar date', async () => {
    await openAlmanac({ now: '2025-06-21T12:00:00+02:00', settings: { manualCity: TROMSO } });

    expect(screen.getByLabelText(/^Tithi: Krishna Dashami until 3:\d\d am, /)).toBeOnTheScreen();
  });

  it.each([
    [18.5, 'right'],
    [-18.5, 'left'],
  ])('at latitude %d draws the waxing Moon lit from the %s', async (latitude, expectedSide) => {
    await openAlmanac({ settings: { manualCity: { ...PUNE, latitude } } });

    expect(screen.getByLabelText(`Waxing Moon, lit from the ${expectedSide}`)).toBeOnTheScreen();
  });
});

// The profile's natal Moon is in Sagittarius, in Purva Ashadha.
describe('Moon factors', () => {
  it('shows the tarabala of Uttara Bhadrapada', async () => {
    await openAlmanac();

    expect(screen.getByText('Star of closure (Naidhana tara)')).toBeOnTheScreen();
  });

  it('gives the end of a factor that is in force at sunrise', async () => {
    await openAlmanac();

    expect(screen.getByLabelText(/Naidhana tara/)).toHaveAccessibleName(/^Low until 11:19 pm/);
  });

  it('gives the start of a factor that begins after sunrise', async () => {
    await openAlmanac();

    expect(screen.getByLabelText(/Mitra tara/)).toHaveAccessibleName(/^Good from 11:19 pm/);
  });

  it('shows the start and end of Chandrashtama while the Moon is in Cancer', async () => {
    await openAlmanac({ now: '2027-01-23T12:00:00+05:30' });

    expect(
      screen.getByLabelText(/Chandrashtama.* From .* yesterday until .* tomorrow$/),
    ).toBeOnTheScreen();
  });

  it('shows only chandrabala without a birth time', async () => {
    await openAlmanac({ profile: buildProfileWithoutTime('1990-05-14') });

    expect(screen.getByText(/ tara\)| from yours /)).toHaveTextContent(/Moon 4th from yours/);
  });

  it('asks for a birth time when the natal Moon sign is uncertain', async () => {
    await openAlmanac({ profile: buildProfileWithoutTime('1990-05-15') });

    expect(screen.getByText(/a personal Moon reading needs your birth time/)).toBeOnTheScreen();
  });
});
