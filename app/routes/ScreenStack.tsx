import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import type {FC} from 'react';
import {EntryScreen} from '@/components/screens/entry/EntryScreen/EntryScreen';
import {SummaryScreen} from '@/components/screens/recording/SummaryScreen/SummaryScreen';
import {TrackingScreen} from '@/components/screens/recording/TrackingScreen/TrackingScreen';
import {ConvertRouteScreen} from '@/components/screens/savedRoutes/ConvertRouteScreen/ConvertRouteScreen';
import {FavouritesScreen} from '@/components/screens/favourites/FavouritesScreen/FavouritesScreen';
import {GymScreen} from '@/components/screens/gym/GymScreen/GymScreen';
import {PhotoFormScreen} from '@/components/screens/forms/PhotoFormScreen/PhotoFormScreen';
import {PokerFormScreen} from '@/components/screens/forms/PokerFormScreen/PokerFormScreen';
import {ProgressScreen} from '@/components/screens/gym/ProgressScreen/ProgressScreen';
import {SavedRoutesScreen} from '@/components/screens/savedRoutes/SavedRoutesScreen/SavedRoutesScreen';
import {ShaveFormScreen} from '@/components/screens/forms/ShaveFormScreen/ShaveFormScreen';
import {UnknownLinkScreen} from '@/components/screens/links/UnknownLinkScreen/UnknownLinkScreen';
import {FindPeopleScreen} from '@/components/screens/people/FindPeopleScreen/FindPeopleScreen';
import {ProfileScreen} from '@/components/screens/people/ProfileScreen/ProfileScreen';
import {HomeSettingScreen} from '@/components/screens/settings/HomeSettingScreen/HomeSettingScreen';
import {NameAndPhotoScreen} from '@/components/screens/settings/NameAndPhotoScreen/NameAndPhotoScreen';
import {PreferencesScreen} from '@/components/screens/settings/PreferencesScreen/PreferencesScreen';
import {Stack, STACK_OPTIONS} from './stack';
import {Tabs} from './Tabs';

const OVERLAY = {presentation: 'transparentModal', animation: 'fade', headerShown: false} as const;

export const ScreenStack: FC = () => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="Tabs" component={Tabs} options={({route}) => ({headerShown: false, title: getFocusedRouteNameFromRoute(route) ?? 'Map'})} />
    <Stack.Screen name="Entry" component={EntryScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="FindPeople" component={FindPeopleScreen} options={{title: 'Find people'}} />
    <Stack.Screen name="Gym" component={GymScreen} />
    <Stack.Screen name="PhotoForm" component={PhotoFormScreen} options={{title: 'Photo'}} />
    <Stack.Screen name="ShaveForm" component={ShaveFormScreen} options={{title: 'Shave'}} />
    <Stack.Screen name="PokerForm" component={PokerFormScreen} options={{title: 'Poker hand'}} />
    <Stack.Screen name="Progress" component={ProgressScreen} options={{title: 'Gym progress'}} />
    <Stack.Screen name="Favourites" component={FavouritesScreen} />
    <Stack.Screen name="SavedRoutes" component={SavedRoutesScreen} options={{title: 'Saved routes'}} />
    <Stack.Screen name="ConvertRoute" component={ConvertRouteScreen} options={{...OVERLAY, title: 'Convert route'}} />
    <Stack.Screen name="Settings" component={PreferencesScreen} />
    <Stack.Screen name="NameAndPhoto" component={NameAndPhotoScreen} options={{title: 'Name and photo'}} />
    <Stack.Screen name="HomeSetting" component={HomeSettingScreen} options={{title: 'Home'}} />
    <Stack.Screen name="Tracking" component={TrackingScreen} />
    <Stack.Screen name="Summary" component={SummaryScreen} />
    <Stack.Screen name="NotFound" component={UnknownLinkScreen} options={{title: 'Not found'}} />
  </Stack.Navigator>
);
