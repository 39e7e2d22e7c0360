import { LIMITS } from '../api/generated/limits';

export const PREMIUM_ERROR_MESSAGES = {
  premium_required: 'This needs Hoodpin Premium.',
  purchases_unavailable: 'Purchases are unavailable right now.',
  invalid_transaction: "We couldn't confirm this purchase with the App Store.",
  transaction_owned_by_other_account:
    'This subscription belongs to another Hoodpin account. Sign in to that one to use it.',
  trial_already_used:
    'This account has had its free trial, so Premium starts with your first payment.',
  assistant_unavailable: 'The assistant is unavailable right now.',
  assistant_busy: 'The assistant is busy. Try again in a moment.',
  assistant_timeout: 'The assistant took too long to answer.',
  assistant_failed: "The assistant couldn't answer that.",
  assistant_limit_reached: `You've used today's ${LIMITS.assistantMessagesPerDay} assistant answers. Try again tomorrow.`,
};
