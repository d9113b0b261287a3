import type {FC} from 'react';
import {SignInScreen} from '@/components/screens/account/SignInScreen/SignInScreen';
import {SignUpScreen} from '@/components/screens/account/SignUpScreen/SignUpScreen';
import {WelcomeScreen} from '@/components/screens/account/WelcomeScreen/WelcomeScreen';
import {useSignInState} from '@/hooks/useSignInState';
import {Stack, STACK_OPTIONS} from './stack';

export const GuestStack: FC = () => {
  const hasExpired = useSignInState() === 'expired';
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {!hasExpired && <Stack.Screen name="Welcome" component={WelcomeScreen} options={{headerShown: false}} />}
      <Stack.Screen name="SignIn" component={SignInScreen} options={{title: 'Sign in'}} />
      <Stack.Screen name="SignUp" component={SignUpScreen} options={{title: 'Create an account'}} />
    </Stack.Navigator>
  );
};
