import { HandleScreen } from '../../screens/auth/HandleScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { Stack } from '../Stack';

export type AuthParamList = {
  SignIn: undefined;
  Handle: undefined;
};

export const signedOutScreens = <Stack.Screen name="SignIn" component={SignInScreen} />;

export const onboardingScreens = <Stack.Screen name="Handle" component={HandleScreen} />;
