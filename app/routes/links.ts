import {getStateFromPath, type LinkingOptions, type PathConfigMap} from '@react-navigation/native';
import type {StackParams} from '@/types/navigation';

type Paths = PathConfigMap<StackParams>;

const GUEST_PATHS = {Welcome: 'welcome', SignIn: 'sign-in', SignUp: 'register'} satisfies Paths;

const ONBOARDING_PATHS = {NameStep: 'onboarding/name', PhotoStep: 'onboarding/photo'} satisfies Paths;

const MEMBER_PATHS: Paths = {
  Tabs: {screens: {Map: 'map', Journal: 'journal', Feed: 'feed'}},
  Entry: 'entry/:id',
  Profile: 'people/:id',
  FindPeople: 'people',
  Settings: 'settings',
  Tracking: 'tracking/:type',
  Summary: 'summary',
  Gym: 'gym',
  PhotoForm: 'new/photo',
  ShaveForm: 'new/shave',
  PokerForm: 'new/poker',
  SavedRoutes: 'saved-routes',
  ConvertRoute: 'saved-routes/:routeId',
  Progress: 'progress',
  NotFound: '*',
};

const WAYS_IN: string[] = ['', ...Object.values(GUEST_PATHS), ...Object.values(ONBOARDING_PATHS)];

const isWayIn = (path: string): boolean => WAYS_IN.includes(path.replace(/^\/+|\/*(\?.*)?$/g, ''));

/** `first` lies under every linked screen, so that Back has somewhere to go, and stands in for the links of other areas. */
function linksOf(first: keyof StackParams, screens: Paths, isElsewhere?: (path: string) => boolean): LinkingOptions<StackParams> {
  return {
    prefixes: ['activitytracking://'],
    config: {initialRouteName: first, screens},
    getStateFromPath: (path, config) => (isElsewhere?.(path) ? undefined : getStateFromPath(path, config)) ?? {routes: [{name: first}]},
  };
}

export const LINKS = {
  guest: linksOf('Welcome', GUEST_PATHS),
  onboarding: linksOf('NameStep', ONBOARDING_PATHS),
  member: linksOf('Tabs', MEMBER_PATHS, isWayIn),
};
