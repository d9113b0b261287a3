import {getStateFromPath, type LinkingOptions, type PathConfigMap} from '@react-navigation/native';
import {Platform} from 'react-native';
import type {StackParams} from '@/types/navigation';

type Paths = PathConfigMap<StackParams>;

const GUEST_PATHS = {Welcome: 'welcome', SignIn: 'sign-in', SignUp: 'register'} satisfies Paths;

const ONBOARDING_PATHS = {NameStep: 'onboarding/name', PhotoStep: 'onboarding/photo', HomeStep: 'onboarding/home'} satisfies Paths;

const MEMBER_PATHS: Paths = {
  Tabs: {screens: {Map: 'map', Journal: 'journal', Feed: 'feed'}},
  Entry: 'entry/:id',
  Profile: 'people/:id',
  FindPeople: 'people',
  Settings: 'settings',
  NameAndPhoto: 'settings/profile',
  HomeSetting: 'settings/home',
  Tracking: 'tracking/:type',
  Summary: 'summary',
  Gym: 'gym',
  PhotoForm: 'new/photo',
  ShaveForm: 'new/shave',
  PokerForm: 'new/poker',
  SavedRoutes: 'saved-routes',
  ConvertRoute: 'saved-routes/:routeId',
  Progress: 'progress',
  Favourites: 'favourites',
};

const WAYS_IN: string[] = ['', ...Object.values(GUEST_PATHS), ...Object.values(ONBOARDING_PATHS)];

const isWayIn = (path: string): boolean => WAYS_IN.includes(path.replace(/^\/+|\/*(\?.*)?$/g, ''));

/** `first` lies under every linked screen, so that Back has somewhere to go. */
function linksOf(first: keyof StackParams, screens: Paths, inBrowser: Paths = {}): LinkingOptions<StackParams> {
  const prefixes = ['activitytracking://'];
  // A phone ignores links that it does not know, such as the return from a social sign-in.
  if (Platform.OS !== 'web') return {prefixes, config: {initialRouteName: first, screens}};
  return {
    prefixes,
    config: {initialRouteName: first, screens: {...screens, ...inBrowser}},
    // Another area's link leads to this one's first screen.
    getStateFromPath: (path, config) =>
      (first === 'Tabs' && isWayIn(path) ? undefined : getStateFromPath(path, config)) ?? {routes: [{name: first}]},
  };
}

export const LINKS = {
  guest: linksOf('Welcome', GUEST_PATHS),
  onboarding: linksOf('NameStep', ONBOARDING_PATHS),
  member: linksOf('Tabs', MEMBER_PATHS, {NotFound: '*'}),
};
