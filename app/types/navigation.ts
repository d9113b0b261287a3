import type {GpsType} from '@journal/core/entries/entryKinds';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabParams = {
  Map: {reveal?: string; favourite?: string} | undefined;
  Journal: undefined;
  Feed: undefined;
};

/** Params hold ids, never records, so that a web link survives a reload. */
export type StackParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  NameStep: undefined;
  PhotoStep: undefined;
  HomeStep: undefined;
  NotFound: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Entry: {id: string};
  Profile: {id: string};
  FindPeople: undefined;
  Settings: undefined;
  NameAndPhoto: undefined;
  HomeSetting: undefined;
  Tracking: {type: GpsType};
  Summary: undefined;
  Gym: undefined;
  PhotoForm: undefined;
  ShaveForm: undefined;
  PokerForm: undefined;
  SavedRoutes: undefined;
  ConvertRoute: {routeId: string};
  Progress: undefined;
  Favourites: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
