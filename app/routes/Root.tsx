import {BarlowSemiCondensed_600SemiBold} from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {useFonts} from 'expo-font';
import type {FC} from 'react';
import {Platform} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AppServicesProvider} from '@/components/providers/AppServicesProvider/AppServicesProvider';
import type {AppServices} from '@/utils/createAppServices';
import {Navigation} from './Navigation';

export const Root: FC<{services?: AppServices}> = ({services}) => {
  const [hasFonts, fontError] = useFonts({Figures: BarlowSemiCondensed_600SemiBold, ...MaterialCommunityIcons.font});
  // A browser swaps a font in when it arrives; a phone does not, and Android draws map pins only once.
  if (!hasFonts && !fontError && Platform.OS !== 'web') return null;
  return (
    <SafeAreaProvider>
      <AppServicesProvider services={services}>
        <Navigation />
      </AppServicesProvider>
    </SafeAreaProvider>
  );
};
