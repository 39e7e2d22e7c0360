/** The demo image of each seeded catalog model, in the model's body style. */
export const SPOT_IMAGES = {
  'ferrari-f40': 'supercar-red-track',
  'lamborghini-huracan': 'supercar-lime-lakefront',
  'bmw-1m': 'coupe-orange-lakefront',
  'audi-rs-6-avant': 'wagon-green-garage',
  'mclaren-p1': 'supercar-yellow-night',
  'nissan-skyline-gt-r-r34': 'coupe-purple-night',
  'honda-s2000': 'roadster-red-mountain',
  'porsche-911-993': 'coupe-silver-mountain',
  'honda-civic-type-r': 'hatchback-white-track',
  'toyota-land-cruiser-fj40': 'suv-sand-mountain',
  'jaguar-e-type': 'roadster-red-lakefront',
  'bmw-m5-e39': 'sedan-blue-garage',
  'chevrolet-el-camino': 'pickup-teal-lakefront',
  'plymouth-superbird': 'coupe-orange-garage',
  'toyota-gr-yaris': 'hatchback-white-night',
  'mitsubishi-lancer-evolution-vi': 'sedan-blue-mountain',
  'lexus-is-f': 'sedan-blue-track',
  'aston-martin-db5': 'coupe-silver-mountain',
  'mazda-mx-5-miata-na': 'roadster-red-lakefront',
  'lamborghini-gallardo': 'supercar-yellow-night',
  'volvo-850-r': 'wagon-green-garage',
  'lotus-emira': 'supercar-lime-lakefront',
  'nissan-gt-r-r35': 'coupe-purple-night',
  'ferrari-testarossa': 'supercar-red-track',
};

export type SeedModelId = keyof typeof SPOT_IMAGES;

/** Each member's spots of the current week, newest first. They include ties and private members. */
export const WEEKLY_SPOTS: Record<string, SeedModelId[]> = {
  zoe_supra: [
    'mclaren-p1',
    'aston-martin-db5',
    'ferrari-testarossa',
    'plymouth-superbird',
    'bmw-1m',
  ],
  maya_964: ['ferrari-f40', 'aston-martin-db5', 'lamborghini-huracan', 'honda-s2000'],
  kenji_86: ['mclaren-p1', 'nissan-skyline-gt-r-r34', 'ferrari-testarossa', 'lexus-is-f'],
  alex_sti: ['ferrari-f40', 'lamborghini-huracan', 'bmw-1m', 'audi-rs-6-avant'],
  quiet_v12: ['aston-martin-db5', 'ferrari-testarossa'],
  marcus_gt3: ['ferrari-f40', 'porsche-911-993'],
  mei_huracan: ['mclaren-p1', 'lamborghini-gallardo'],
  hana_rx7: ['nissan-skyline-gt-r-r34', 'jaguar-e-type', 'mazda-mx-5-miata-na'],
  ray_mustang: ['plymouth-superbird', 'chevrolet-el-camino'],
  nina_r34: ['lamborghini-huracan'],
  sam_gti: ['bmw-1m', 'toyota-gr-yaris'],
  lena_evo: ['mitsubishi-lancer-evolution-vi'],
  theo_wagon: ['volvo-850-r', 'audi-rs-6-avant'],
  apex_jo: ['lotus-emira'],
};
