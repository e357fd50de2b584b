export const PUNE = {
  name: 'Pune',
  region: 'Maharashtra',
  country: 'India',
  latitude: 18.51957,
  longitude: 73.85535,
  timeZone: 'Asia/Kolkata',
};

export const DELHI = {
  name: 'New Delhi',
  region: 'Delhi',
  country: 'India',
  latitude: 28.6356,
  longitude: 77.2244,
  timeZone: 'Asia/Kolkata',
};

export const LONDON = {
  name: 'London',
  region: 'England',
  country: 'United Kingdom',
  latitude: 51.50853,
  longitude: -0.12574,
  timeZone: 'Europe/London',
};

export const TROMSO = {
  name: 'Tromsø',
  region: 'Troms',
  country: 'Norway',
  latitude: 69.6489,
  longitude: 18.95508,
  timeZone: 'Europe/Oslo',
};

/** East of the antimeridian, but west of the date line. */
export const CHATHAM = { latitude: -44, longitude: -176.58, timeZone: 'Pacific/Chatham' };

/** The sunset is after midnight in late June. */
export const REYKJAVIK = { latitude: 64.15, longitude: -21.94, timeZone: 'Atlantic/Reykjavik' };
