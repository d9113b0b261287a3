import type {FC} from 'react';
import {HomeStep} from '@/components/screens/onboarding/HomeStep/HomeStep';
import {NameStep} from '@/components/screens/onboarding/NameStep/NameStep';
import {PhotoStep} from '@/components/screens/onboarding/PhotoStep/PhotoStep';
import {Stack} from './stack';

export const OnboardingStack: FC = () => (
  <Stack.Navigator screenOptions={{headerShown: false}}>
    <Stack.Screen name="NameStep" component={NameStep} options={{title: 'Your name'}} />
    <Stack.Screen name="PhotoStep" component={PhotoStep} options={{title: 'Your photo'}} />
    <Stack.Screen name="HomeStep" component={HomeStep} options={{title: 'Your home'}} />
  </Stack.Navigator>
);
