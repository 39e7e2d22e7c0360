export interface SeedPost {
  handle: string;
  ageHours: number;
  text: string;
  imageNames?: string[];
  /** The index of the linked car among the author's. */
  carIndex?: number;
  /** Links the live meet. */
  isRecap?: boolean;
  clubName?: string;
  likeCount: number;
  comments?: [handle: string, text: string][];
}

export const POSTS: SeedPost[] = [
  {
    handle: 'apex_jo',
    ageHours: 0.3,
    carIndex: 0,
    likeCount: 18,
    text: 'Coilovers are in and aligned. It finally sits right.',
    imageNames: ['roadster-red-lakefront', 'roadster-red-mountain', 'meet-night'],
    comments: [
      ['priya_m2', 'That stance. How much camber are you running up front?'],
      ['apex_jo', 'Minus 2.5 with zero toe. Turn-in is a different car.'],
      ['diego_s2k', 'Bring it Sunday, I want a ride before I order mine.'],
      ['ben_giulia', 'Good luck with the ramp at the Monroe garage.'],
    ],
  },
  {
    handle: 'maya_964',
    ageHours: 1,
    isRecap: true,
    clubName: 'Air-Cooled Chicago',
    likeCount: 23,
    text: 'Forty cars and not one burnout. Thank you all.',
    imageNames: [
      'meet-lakefront',
      'supercar-lime-lakefront',
      'pickup-teal-lakefront',
      'coupe-orange-lakefront',
      'roadster-red-lakefront',
    ],
    comments: [
      ['omar_z', 'Best turnout this season.'],
      ['sam_gti', 'The old truck made the album!'],
    ],
  },
  {
    handle: 'zoe_supra',
    ageHours: 1.1,
    isRecap: true,
    likeCount: 14,
    text: 'Mei parked in the only patch of good light. Message me if I shot your car today.',
    imageNames: ['supercar-lime-lakefront'],
    comments: [['mei_huracan', 'That was not an accident.']],
  },
  {
    handle: 'alex_sti',
    ageHours: 5,
    carIndex: 0,
    likeCount: 21,
    text: 'New wheels are on, and they clear the calipers by three millimeters. Measured twice, held my breath once.',
    imageNames: ['sedan-blue-wheel', 'sedan-blue-garage'],
    comments: [
      ['lena_evo', 'Looks almost as quick as an Evo now.'],
      ['alex_sti', 'See you at the next track day, Lena.'],
      ['marcus_gt3', 'What do they weigh?'],
    ],
  },
  {
    handle: 'priya_m2',
    ageHours: 9,
    clubName: 'Late Apex Society',
    likeCount: 5,
    text: 'I have a garage booked for the shakedown with room for two more cars. Bring your own torque wrench, mine never came back last time.',
    comments: [['tess_type_r', 'I will take a spot. And I may have your wrench.']],
  },
  {
    handle: 'omar_z',
    ageHours: 20,
    carIndex: 0,
    likeCount: 24,
    text: 'Eleven years after Dad parked it, the Z left the garage under its own power. He drove.',
    imageNames: ['coupe-orange-garage'],
    comments: [
      ['maya_964', 'This is the best thing I have read all week.'],
      ['andre_e30', 'Front row is reserved for you both.'],
    ],
  },
  {
    handle: 'sam_gti',
    ageHours: 27,
    carIndex: 0,
    likeCount: 11,
    text: 'First track day on the new pads. No fade in five sessions, and it still did the grocery run after.',
    imageNames: ['hatchback-white-track', 'hatchback-white-night'],
  },
  {
    handle: 'hana_rx7',
    ageHours: 40,
    clubName: 'Windy City JDM',
    likeCount: 8,
    text: 'Goose Island after dark never misses.',
    imageNames: ['meet-night', 'coupe-purple-night', 'supercar-yellow-night'],
  },
  {
    handle: 'alex_sti',
    ageHours: 52,
    carIndex: 2,
    clubName: 'Long Roof League',
    likeCount: 4,
    text: 'The 850 rolled past 200,000 miles with a spare gearbox in the back.',
    imageNames: ['wagon-green-garage'],
    comments: [['theo_wagon', 'Barely run in.']],
  },
  {
    handle: 'ivy_bronco',
    ageHours: 66,
    clubName: 'Great Lakes Overland',
    likeCount: 3,
    text: 'Scouted the spring route. Two water crossings, one very good pie shop.',
    imageNames: ['suv-sand-mountain'],
  },
  {
    handle: 'alex_sti',
    ageHours: 80,
    likeCount: 7,
    text: 'Who do you trust for a corner balance on the North Side?',
    comments: [['apex_jo', 'I have scales. Bring coffee and a free afternoon.']],
  },
  {
    handle: 'maya_964',
    ageHours: 100,
    carIndex: 0,
    clubName: 'Air-Cooled Chicago',
    likeCount: 10,
    text: 'Valves adjusted, 900 miles in three days, half a quart of oil. I call that sealed.',
    imageNames: ['coupe-silver-mountain'],
  },
  {
    handle: 'carlos_c8',
    ageHours: 120,
    clubName: 'Sunrise Supercars',
    likeCount: 4,
    text: 'We have the whole circuit to ourselves on the 24th.',
    imageNames: ['supercar-red-track'],
  },
  {
    handle: 'alex_sti',
    ageHours: 150,
    clubName: 'Late Apex Society',
    likeCount: 6,
    text: 'Season opener is booked. Tech sheets are due the Friday before.',
    imageNames: ['sedan-blue-track'],
  },
  {
    handle: 'alex_sti',
    ageHours: 260,
    carIndex: 1,
    likeCount: 16,
    text: 'I said this one would stay stock. It lasted nine days.',
    imageNames: ['coupe-orange-lakefront'],
  },
  {
    handle: 'alex_sti',
    ageHours: 430,
    likeCount: 19,
    text: 'Took the long way home.',
    imageNames: ['sedan-blue-mountain'],
  },
];
