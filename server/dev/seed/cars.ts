import type { Car, Mod } from '../../src/modules/garage/garage.schemas.ts';

type CarRow = [
  year: number,
  make: string,
  model: string,
  trim: string | null,
  bodyStyle: Car['bodyStyle'],
  paint: string,
];

export const CARS_BY_HANDLE: Record<string, CarRow[]> = {
  alex_sti: [
    [2018, 'Subaru', 'WRX STI', 'Limited', 'sedan', '#2563EB'],
    [2023, 'Toyota', 'GR86', 'Premium', 'coupe', '#F97316'],
    [1996, 'Volvo', '850', 'R', 'wagon', '#15803D'],
  ],
  sam_gti: [
    [2019, 'Volkswagen', 'Golf GTI', 'Autobahn', 'hatchback', '#F1F5F9'],
    [1994, 'Ford', 'F-150', 'XLT', 'pickup', '#0D9488'],
  ],
  maya_964: [[1991, 'Porsche', '911', 'Carrera 2', 'coupe', '#CBD5E1']],
  apex_jo: [[2019, 'Mazda', 'MX-5', 'Club', 'roadster', '#DC2626']],
  ben_giulia: [[2019, 'Alfa Romeo', 'Giulia', 'Quadrifoglio', 'sedan', '#DC2626']],
  priya_m2: [[2020, 'BMW', 'M2', 'Competition', 'coupe', '#38BDF8']],
  marcus_gt3: [[2022, 'Porsche', '911 GT3', null, 'coupe', '#FACC15']],
  lena_evo: [[2006, 'Mitsubishi', 'Lancer Evolution', 'IX MR', 'sedan', '#F1F5F9']],
  diego_s2k: [[2005, 'Honda', 'S2000', null, 'roadster', '#FACC15']],
  hana_rx7: [[1993, 'Mazda', 'RX-7', 'R1', 'coupe', '#DC2626']],
  theo_wagon: [[2021, 'Volvo', 'V60', 'Polestar', 'wagon', '#64748B']],
  nina_r34: [[1999, 'Nissan', 'Skyline GT-R', 'V-Spec', 'coupe', '#7C3AED']],
  omar_z: [[1972, 'Datsun', '240Z', null, 'coupe', '#F97316']],
  tess_type_r: [[2023, 'Honda', 'Civic Type R', null, 'hatchback', '#F1F5F9']],
  carlos_c8: [[2021, 'Chevrolet', 'Corvette', 'Z51', 'supercar', '#DC2626']],
  ivy_bronco: [[2022, 'Ford', 'Bronco', 'Badlands', 'suv', '#D6B98C']],
  ray_mustang: [[2016, 'Ford', 'Mustang', 'GT', 'coupe', '#1F2937']],
  zoe_supra: [[2021, 'Toyota', 'GR Supra', '3.0', 'coupe', '#7C3AED']],
  kenji_86: [[1986, 'Toyota', 'Corolla', 'GT-S', 'hatchback', '#CBD5E1']],
  quiet_v12: [[2012, 'Aston Martin', 'V12 Vantage', null, 'coupe', '#15803D']],
  dana_rs6: [[2022, 'Audi', 'RS 6', 'Avant', 'wagon', '#1F2937']],
  luis_tacoma: [[2020, 'Toyota', 'Tacoma', 'TRD Pro', 'pickup', '#D6B98C']],
  elise_k: [[2006, 'Lotus', 'Elise', null, 'roadster', '#15803D']],
  andre_e30: [[1989, 'BMW', '325i', null, 'sedan', '#64748B']],
  mei_huracan: [[2020, 'Lamborghini', 'Huracán', 'Evo', 'supercar', '#84CC16']],
};

/** Image names by handle and car index, cover first. The other cars are drawn. */
export const CAR_PHOTOS_BY_HANDLE: Record<string, string[][]> = {
  alex_sti: [
    ['sedan-blue-mountain', 'sedan-blue-garage', 'sedan-blue-track'],
    [],
    ['wagon-green-garage'],
  ],
  sam_gti: [['hatchback-white-night', 'hatchback-white-track'], ['pickup-teal-lakefront']],
  maya_964: [['coupe-silver-mountain']],
  apex_jo: [['roadster-red-lakefront', 'roadster-red-mountain']],
  omar_z: [['coupe-orange-garage']],
  carlos_c8: [['supercar-red-track']],
  ivy_bronco: [['suv-sand-mountain']],
  zoe_supra: [['coupe-purple-night']],
  mei_huracan: [['supercar-lime-lakefront']],
};

/** Image names by mod name, for the main account's first car. */
export const MAIN_CAR_MOD_PHOTOS: Record<string, string[]> = {
  Coilovers: ['sedan-blue-wheel', 'sedan-blue-garage'],
};

type PartRow = [name: string, category: Mod['category'], priceCents: number, notes?: string];

/** Parts that fit any of the cars, in the order of a typical log, newest first. */
export const INSTALLED_PARTS: PartRow[] = [
  ['Oil cooler kit', 'engine', 69500, 'Thermostatic plate, opens at 185 °F.'],
  ['Coilovers', 'suspension', 164900, '12 clicks from full stiff, front and rear.'],
  ['Forged wheels', 'wheels', 218000, 'Torque to 89 lb-ft.'],
  ['Summer tires', 'wheels', 98400],
  ['Cat-back exhaust', 'engine', 125000, 'Resonated. No drone at 70.'],
  ['Front lip', 'exterior', 32900],
  ['Suede steering wheel', 'interior', 38950],
  ['Dyno tune', 'engine', 75000, 'Mapped for 93 octane.'],
  ['Dash cam, front and rear', 'electronics', 21999],
  ['Front strut brace', 'suspension', 18900],
  ['Ceramic coating', 'exterior', 60000],
  ['Cold air intake', 'engine', 34500],
  ['Braided brake lines', 'wheels', 14900],
  ['Weighted shift knob', 'interior', 8500],
];

/** In order of priority. */
export const PLANNED_PARTS: PartRow[] = [
  ['Big brake kit', 'wheels', 240000, 'Check the clearance to the spokes first.'],
  ['Rear sway bar', 'suspension', 26000],
  ['Equal-length headers', 'engine', 115000],
  ['Bucket seat', 'interior', 50000],
];
