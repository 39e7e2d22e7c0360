/** Accounts that the server's dev seed creates. */
export const TEST_LOGINS = {
  premium: { email: 'alex_sti@hoodpin.test', password: 'hoodpin-dev' },
  free: { email: 'sam_gti@hoodpin.test', password: 'hoodpin-dev' },
  private: { email: 'nina_r34@hoodpin.test', password: 'hoodpin-dev' },
};
