import { getSeedId } from './seedContext.ts';

interface SeedClub {
  name: string;
  description: string;
  isPrivate?: boolean;
  adminHandle: string;
  memberHandles: string[];
  requesterHandles?: string[];
}

export const getSeedClubId = (name: string): string => getSeedId(`club ${name}`);

export const CLUBS: SeedClub[] = [
  {
    name: 'Air-Cooled Chicago',
    description:
      'Old Porsches, Beetles and the friends who push-start them. Breakfast run every other Sunday. Radiators tolerated.',
    adminHandle: 'maya_964',
    memberHandles: [
      'alex_sti',
      'ben_giulia',
      'marcus_gt3',
      'omar_z',
      'andre_e30',
      'apex_jo',
      'zoe_supra',
      'quiet_v12',
      'theo_wagon',
      'priya_m2',
      'hana_rx7',
    ],
  },
  {
    name: 'Late Apex Society',
    description:
      'Track days, shared garages and honest lap times. Tell us where you have driven and you are in.',
    isPrivate: true,
    adminHandle: 'alex_sti',
    memberHandles: ['apex_jo', 'priya_m2', 'marcus_gt3', 'lena_evo', 'tess_type_r', 'elise_k'],
    requesterHandles: ['kenji_86', 'carlos_c8', 'diego_s2k'],
  },
  {
    name: 'Windy City JDM',
    description: 'Rotaries, straight sixes and anything with the wheel on the other side.',
    adminHandle: 'hana_rx7',
    memberHandles: [
      'nina_r34',
      'zoe_supra',
      'kenji_86',
      'lena_evo',
      'diego_s2k',
      'omar_z',
      'tess_type_r',
      'apex_jo',
    ],
  },
  {
    name: 'Long Roof League',
    description: 'Fast wagons and hatchbacks. It has to fit a dog and a set of wheels.',
    adminHandle: 'theo_wagon',
    memberHandles: ['alex_sti', 'dana_rs6', 'sam_gti', 'tess_type_r'],
  },
  {
    name: 'Great Lakes Overland',
    description: 'Gravel roads, dunes and camp coffee within a day of the city.',
    adminHandle: 'ivy_bronco',
    memberHandles: ['luis_tacoma', 'sam_gti', 'lena_evo'],
  },
  {
    name: 'Sunrise Supercars',
    description: 'Out at six, home by nine. Routes are shared with members only.',
    isPrivate: true,
    adminHandle: 'mei_huracan',
    memberHandles: ['carlos_c8', 'quiet_v12', 'marcus_gt3', 'dana_rs6', 'ray_mustang'],
  },
];
