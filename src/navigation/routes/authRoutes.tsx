import { ForgotPasswordScreen } from '../../screens/auth/ForgotPasswordScreen';
import { HandleScreen } from '../../screens/auth/HandleScreen';
import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { LegalScreen } from '../../screens/premium/LegalScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../Stack';

export type AuthParamList = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  Handle: undefined;
};

export const signedOutScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen
      name="ForgotPassword"
      component={ForgotPasswordScreen}
      options={FORM_SCREEN_OPTIONS}
    />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    <Stack.Screen name="Legal" component={LegalScreen} />
  </>
);

export const onboardingScreens = <Stack.Screen name="Handle" component={HandleScreen} />;
