import {Image} from 'expo-image';
import type {FC} from 'react';
import {View} from 'react-native';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {Page} from '@/components/blocks/Page/Page';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {ProviderButtons} from '@/components/screens/account/ProviderButtons/ProviderButtons';
import type {ScreenProps} from '@/types/navigation';

export const WelcomeScreen: FC<ScreenProps<'Welcome'>> = ({navigation}) => (
  <Page className="max-w-420 p-l">
    <View className="grow items-center justify-center gap-m">
      <Image source={require('@/assets/icon.png')} accessibilityLabel="" style={{width: 120, height: 120, borderRadius: 28}} />
      <Typography role="heading" variant="title" className="text-center">Activity Tracking Social</Typography>
      <Typography className="text-center text-muted">Every walk, ride and workout in one journal, and every route on one map.</Typography>
    </View>
    <ProviderButtons />
    <FilledButton label="Create an account" onPress={() => navigation.navigate('SignUp')} />
    <TextButton label="I already have an account" onPress={() => navigation.navigate('SignIn')} />
  </Page>
);
