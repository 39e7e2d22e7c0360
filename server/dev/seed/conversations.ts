type Content = string | { imageName: string } | { meetTitle: string };

export type SeedMessage = [ageMinutes: number, senderHandle: string, content: Content];

export interface SeedConversation {
  thread:
    | { kind: 'dm'; handles: [string, string] }
    | { kind: 'group'; name: string; handles: string[] }
    | { kind: 'club'; name: string };
  /** The state of the main account. Every other member has read everything. */
  unreadCount?: number;
  isMuted?: boolean;
  messages: SeedMessage[];
}

const DAY_MINUTES = 24 * 60;

export const CONVERSATIONS: SeedConversation[] = [
  {
    thread: { kind: 'club', name: 'Air-Cooled Chicago' },
    unreadCount: 2,
    messages: [
      [DAY_MINUTES + 50, 'andre_e30', 'Anyone have a timing light I can borrow this weekend?'],
      [DAY_MINUTES + 44, 'omar_z', 'I do. I’ll bring it to the lakefront'],
      [DAY_MINUTES + 43, 'andre_e30', 'Legend. Coffee is on me'],
      [16, 'maya_964', 'South lot is filling up. Look what just rolled in'],
      [15, 'maya_964', { imageName: 'supercar-lime-lakefront' }],
      [13, 'alex_sti', 'No way. Is that the factory paint?'],
      [5, 'ben_giulia', { meetTitle: 'Fulton Market After Dark' }],
      [4, 'ben_giulia', 'It is, and it’s coming to this one too. Who’s in?'],
    ],
  },
  {
    thread: { kind: 'dm', handles: ['alex_sti', 'zoe_supra'] },
    unreadCount: 2,
    messages: [
      [DAY_MINUTES + 190, 'alex_sti', 'Did you get any of my car on the way up the pass?'],
      [DAY_MINUTES + 182, 'zoe_supra', 'A few! Editing tonight'],
      [DAY_MINUTES + 181, 'alex_sti', 'No rush'],
      [DAY_MINUTES + 181, 'alex_sti', 'Okay, a little rush'],
      [39, 'zoe_supra', { imageName: 'sedan-blue-mountain' }],
      [38, 'zoe_supra', 'This one’s the keeper. Want a print?'],
    ],
  },
  {
    thread: {
      kind: 'group',
      name: 'Road America Weekend',
      handles: ['alex_sti', 'priya_m2', 'apex_jo', 'luis_tacoma', 'sam_gti'],
    },
    unreadCount: 1,
    messages: [
      [200, 'alex_sti', 'Garage 14 is booked for both days'],
      [196, 'priya_m2', 'Perfect. New pads go on Thursday'],
      [195, 'apex_jo', { imageName: 'hatchback-white-track' }],
      [194, 'apex_jo', 'Sam, this is what the apex looked like from where you were'],
      [190, 'sam_gti', 'I was taking the scenic line'],
      [95, 'luis_tacoma', 'Trailer has room for two more sets of wheels'],
    ],
  },
  {
    thread: { kind: 'club', name: 'Long Roof League' },
    unreadCount: 3,
    isMuted: true,
    messages: [
      [320, 'theo_wagon', { imageName: 'wagon-green-garage' }],
      [319, 'theo_wagon', '250,000 miles today'],
      [300, 'dana_rs6', 'Barely broken in'],
    ],
  },
  {
    thread: { kind: 'dm', handles: ['alex_sti', 'sam_gti'] },
    messages: [
      [DAY_MINUTES + 30, 'sam_gti', 'What spring rates did you end up with?'],
      [DAY_MINUTES + 24, 'alex_sti', '8k all round. Firm, but fine for every day'],
      [DAY_MINUTES + 22, 'sam_gti', 'Can I get a ride before I order?'],
      [DAY_MINUTES + 20, 'alex_sti', 'Find me on Saturday'],
    ],
  },
  {
    thread: { kind: 'club', name: 'Late Apex Society' },
    messages: [
      [3 * DAY_MINUTES + 9, 'alex_sti', 'Tech forms are due on Friday. Check your helmet dates'],
      [3 * DAY_MINUTES, 'marcus_gt3', 'Done. I have a spare helmet if anyone needs one'],
    ],
  },
  {
    thread: { kind: 'dm', handles: ['alex_sti', 'lena_evo'] },
    messages: [
      [9 * DAY_MINUTES + 6, 'lena_evo', 'Do those wheels clear the big brakes?'],
      [9 * DAY_MINUTES + 1, 'alex_sti', 'With about 4 mm to spare'],
      [9 * DAY_MINUTES, 'alex_sti', { imageName: 'sedan-blue-wheel' }],
    ],
  },
];
