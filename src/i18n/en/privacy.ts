export const privacy = {
  title: 'Nothing is collected',
  message:
    'No account, no adverts and no analytics. Every calculation runs on this phone, offline.',
  notesTitle: 'Your data',
  notes: [
    {
      title: 'What is stored',
      text: 'Your birth details, journal, events, analyses and settings, in storage that other apps cannot read.',
    },
    {
      title: 'Your location',
      text: 'Read only if you allow it, approximately, and while the app is open. The town’s name comes from a list inside the app. Events and analyses keep the place they were made for, so a backup includes it.',
    },
    {
      title: 'What you can send',
      text: 'A backup is readable by whoever has it. A shared card shows no birth details or location. An event added to your calendar goes wherever that calendar syncs.',
    },
    {
      title: 'Your phone’s own backup',
      text: 'On iPhone, iCloud and computer backups include this app’s data unless you leave it out. On Android, cloud backup is off for this app, so export your own.',
    },
    {
      title: 'Deleting it',
      text: '“Reset all data” in Settings removes what is stored, along with notifications and temporary files. Copies that you sent elsewhere are yours to delete.',
    },
  ],
  creditsTitle: 'Credits',
  credits: [
    {
      title: 'Towns and cities',
      text: 'From GeoNames, filtered and indexed for offline search.',
      license: 'CC BY 4.0',
      source: 'geonames.org\ncreativecommons.org/licenses/by/4.0',
    },
    {
      title: 'Sun, Moon and planets',
      text: 'VSOP87 by Bretagnon and Francou, and ELP/MPP02 by Chapront and Francou, shortened from the tables in astronomia, ©\u00A0Sonia Keys and Commenthol.',
      license: 'MIT',
      source: 'github.com/commenthol/astronomia',
    },
    {
      title: 'Clock history',
      text: 'The IANA time zone database (tzdata), read through Moment Timezone.',
      license: 'Public domain',
      source: 'iana.org/time-zones',
    },
    {
      title: 'Time zone borders',
      text: 'Timezone Boundary Builder, from data ©\u00A0OpenStreetMap contributors.',
      license: 'ODbL',
      source: 'openstreetmap.org/copyright',
    },
    {
      title: 'Typefaces',
      text: 'Fraunces by Undercase Type, and Inter by Rasmus Andersson.',
      license: 'OFL 1.1',
      source: 'openfontlicense.org',
    },
    {
      title: 'Icons',
      text: 'Lucide, by its contributors. Some derive from Feather, by Cole Bemis.',
      license: 'ISC and MIT',
      source: 'lucide.dev',
    },
  ],
} as const;
