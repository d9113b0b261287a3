import type {LinkingOptions} from '@react-navigation/native';
import type {StackParams} from '@/types/navigation';

export const LINKS: LinkingOptions<StackParams> = {
  prefixes: ['activitytracking://'],
  config: {
    // Back from a reloaded inner screen leads to the tabs.
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      SignIn: 'sign-in',
      SignUp: 'register',
      Tabs: {screens: {Map: 'map', Journal: 'journal'}},
      Entry: 'entry/:id',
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
    },
  },
};
