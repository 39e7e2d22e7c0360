export const TEST_PASSWORD = 'hoodpin-dev';

export const TEST_LOGINS = [
  { email: 'alex_sti@hoodpin.test', description: 'premium' },
  { email: 'sam_gti@hoodpin.test', description: 'free, two cars' },
  { email: 'nina_r34@hoodpin.test', description: 'private, with follow requests' },
];

export const MAIN_HANDLE = 'alex_sti';
export const PRIVATE_HANDLES = ['nina_r34', 'quiet_v12', 'elise_k'];

const MEMBER_ROWS: [handle: string, displayName: string, bio: string][] = [
  ['alex_sti', 'Alex Kim', 'Boxer rumble, early coffee, late apexes.'],
  ['sam_gti', 'Sam Ortiz', 'Hot hatch on weekdays, old truck on weekends.'],
  ['maya_964', 'Maya Reyes', 'Air-cooled since 2009. I host the lakefront meet.'],
  ['apex_jo', 'Jo Okafor', 'Slow car, fast. Autocross instructor.'],
  ['ben_giulia', 'Ben Novak', 'Yes, it starts every morning.'],
  ['priya_m2', 'Priya Shah', 'Track days and tire bills.'],
  ['marcus_gt3', 'Marcus Bell', '9,000 rpm is a lifestyle.'],
  ['lena_evo', 'Lena Fischer', 'Gravel, snow, anything loose.'],
  ['diego_s2k', 'Diego Alvarez', 'Top down until December.'],
  ['hana_rx7', 'Hana Sato', 'Triangles only. Carries spare oil.'],
  ['theo_wagon', 'Theo Lindqvist', 'Long roofs forever.'],
  ['nina_r34', 'Nina Petrov', 'Imported it myself.'],
  ['omar_z', 'Omar Haddad', 'Restoring my dad’s Z, one bolt at a time.'],
  ['tess_type_r', 'Tess Walker', 'Front-wheel drive and proud.'],
  ['carlos_c8', 'Carlos Mendez', 'Engine in the middle, as it should be.'],
  ['ivy_bronco', 'Ivy Chen', 'Doors optional.'],
  ['ray_mustang', 'Ray Dombrowski', 'Five liters, three pedals.'],
  ['zoe_supra', 'Zoe Martin', 'Photographer. I will shoot your car.'],
  ['kenji_86', 'Kenji Mori', 'Sideways on closed courses.'],
  ['quiet_v12', 'Victor Hale', 'Sunday mornings only.'],
  ['dana_rs6', 'Dana Whitfield', 'School run at 600 hp.'],
  ['luis_tacoma', 'Luis Romero', 'I tow everyone else’s project.'],
  ['elise_k', 'Elise Kowalski', 'Simplify, then add lightness.'],
  ['andre_e30', 'Andre Johnson', 'It is not a leak, it is marking territory.'],
  ['mei_huracan', 'Mei Tanaka', 'Loud paint, louder V10.'],
];

export const MEMBERS = MEMBER_ROWS.map(([handle, displayName, bio]) => ({
  handle,
  displayName,
  bio,
}));
