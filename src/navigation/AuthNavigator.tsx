import type { ReactElement } from 'react';
import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { VerifyCodeScreen } from '../screens/auth/VerifyCodeScreen';
import { StackNavigator, StackScreen } from './Stack';

export function AuthNavigator(): ReactElement {
  return (
    <StackNavigator>
      <StackScreen name="SignIn" component={SignInScreen} />
      <StackScreen name="CreateAccount" component={NewPasswordScreen} />
      <StackScreen name="ResetPassword" component={NewPasswordScreen} />
      <StackScreen name="VerifyCode" component={VerifyCodeScreen} />
    </StackNavigator>
  );
}
