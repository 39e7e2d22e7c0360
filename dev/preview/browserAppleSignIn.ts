export const browserAppleSignIn = {};
