import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {FC} from 'react';
import {SignInScreen} from '@/components/screens/account/SignInScreen/SignInScreen';
import {SignUpScreen} from '@/components/screens/account/SignUpScreen/SignUpScreen';
import {WelcomeScreen} from '@/components/screens/account/WelcomeScreen/WelcomeScreen';
import {EntryScreen} from '@/components/screens/entry/EntryScreen/EntryScreen';
import {SummaryScreen} from '@/components/screens/recording/SummaryScreen/SummaryScreen';
import {TrackingScreen} from '@/components/screens/recording/TrackingScreen/TrackingScreen';
import {PreferencesScreen} from '@/components/screens/settings/PreferencesScreen/PreferencesScreen';
import {useRecorderUpkeep} from '@/hooks/useRecorderUpkeep';
import {useSignInState} from '@/hooks/useSignInState';
import type {StackParams} from '@/types/navigation';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

export const ScreenStack: FC = () => {
  const signInState = useSignInState();
  useRecorderUpkeep();
  return (
    <Stack.Navigator screenOptions={{headerBackButtonDisplayMode: 'minimal'}}>
      {signInState === 'signedIn' ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} options={{headerShown: false}} />
          <Stack.Screen name="Entry" component={EntryScreen} />
          <Stack.Screen name="Settings" component={PreferencesScreen} />
          <Stack.Screen name="Tracking" component={TrackingScreen} />
          <Stack.Screen name="Summary" component={SummaryScreen} />
        </>
      ) : (
        <>
          {signInState === 'signedOut' && <Stack.Screen name="Welcome" component={WelcomeScreen} options={{headerShown: false}} />}
          <Stack.Screen name="SignIn" component={SignInScreen} options={{title: 'Sign in'}} />
          <Stack.Screen name="SignUp" component={SignUpScreen} options={{title: 'Create an account'}} />
        </>
      )}
    </Stack.Navigator>
  );
};
