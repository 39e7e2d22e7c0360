import type { IconName } from '../ui';

export type LegalPage = 'terms' | 'privacy';

interface LegalSection {
  icon: IconName;
  heading: string;
  text: string;
}

const TERMS_SECTIONS: LegalSection[] = [
  {
    icon: 'card',
    heading: 'Premium',
    text: 'Premium is a monthly subscription, charged to your Apple Account at the price shown before you buy. It renews unless you cancel in the App Store at least 24 hours before the period ends. Apple handles refunds. Deleting your Hoodpin account does not cancel it.',
  },
  {
    icon: 'gift',
    heading: 'Free trial',
    text: 'Each account gets one free trial. It becomes a paid subscription unless you cancel at least 24 hours before it ends.',
  },
  {
    icon: 'car-sport',
    heading: 'If Premium ends',
    text: 'Your cars stay and you can still edit them, but you can add one only when you have fewer than two. Assistant conversations stay readable. Scanning stops and your livery is hidden.',
  },
  {
    icon: 'construct',
    heading: 'Advice is a starting point',
    text: 'Assistant answers, price estimates and code explanations can be wrong. Check fitment, safety and local law before you change your car.',
  },
  {
    icon: 'navigate',
    heading: 'On the road',
    text: 'Members organize meets and cruises, not Hoodpin. Obey traffic laws, and never handle your phone while driving.',
  },
  {
    icon: 'people',
    heading: 'What you post',
    text: 'Your photos and words stay yours, and we show them to the people you share them with. Post nothing illegal, abusive or taken from someone else. You can report or block any member.',
  },
];

const PRIVACY_SECTIONS: LegalSection[] = [
  {
    icon: 'server',
    heading: 'What we store',
    text: 'Your email, profile and garage, and the meets, spots, posts and messages you create. Messages are not end-to-end encrypted. Hoodpin has no ads and no ad tracking.',
  },
  {
    icon: 'eye',
    heading: 'Who sees it',
    text: 'With a private profile, only followers you approve see your cars, posts and check-ins. Prices and notes are yours alone unless you choose to show them for a car.',
  },
  {
    icon: 'location',
    heading: 'Your location',
    text: 'A check-in checks your distance and stores no coordinates. In a cruise, only its members see your position, and it is deleted a day after the cruise ends. A spot keeps its location, and others see only the rough area. Location tags are removed from photos and videos.',
  },
  {
    icon: 'sparkles',
    heading: 'The assistant',
    text: "Once you agree, an outside AI provider receives your question, the recent conversation, and the car's details, mods and wishlist. It never gets your name, prices, notes or photos. To explain an unknown trouble code, it gets only the code. Scan readings stay on your phone.",
  },
  {
    icon: 'receipt',
    heading: 'Payments and crashes',
    text: 'Apple takes the payment and tells us only the state of your subscription. If the app crashes, a technical report goes to Sentry, without your messages or location.',
  },
  {
    icon: 'trash',
    heading: 'Deleting your data',
    text: 'Delete your account in Settings to remove your records, photos and videos.',
  },
];

export const LEGAL_PAGES: Record<LegalPage, { title: string; sections: LegalSection[] }> = {
  terms: { title: 'Terms', sections: TERMS_SECTIONS },
  privacy: { title: 'Privacy', sections: PRIVACY_SECTIONS },
};
