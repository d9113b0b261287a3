import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {FC} from 'react';
import {WelcomeScreen} from '@/components/screens/account/WelcomeScreen/WelcomeScreen';
import type {StackParams} from '@/types/navigation';

const Stack = createNativeStackNavigator<StackParams>();

export const ScreenStack: FC = () => (
  <Stack.Navigator screenOptions={{headerBackButtonDisplayMode: 'minimal'}}>
    <Stack.Screen name="Welcome" component={WelcomeScreen} options={{headerShown: false}} />
  </Stack.Navigator>
);
