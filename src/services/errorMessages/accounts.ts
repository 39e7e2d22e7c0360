export const ACCOUNT_ERROR_MESSAGES = {
  email_taken: 'That email already has an account. Sign in instead.',
  handle_taken: 'That handle is taken. Try another.',
  invalid_credentials: "That email and password don't match.",
  too_many_sign_in_attempts: 'Too many tries. Wait 15 minutes and try again.',
};
