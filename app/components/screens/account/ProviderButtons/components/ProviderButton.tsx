import {PROVIDER_NAMES} from '@journal/core/members/socialSignIn';
import {AppleAuthenticationButton, AppleAuthenticationButtonStyle, AppleAuthenticationButtonType} from 'expo-apple-authentication';
import type {FC} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useIsDark} from '@/hooks/useIsDark';
import {usePalette} from '@/hooks/usePalette';
import type {WayToAsk} from '@/utils/askProvider/wayToAsk';
import {GoogleMark} from './GoogleMark';

export const ProviderButton: FC<{way: WayToAsk; isBusy: boolean; onPress: () => void}> = ({way, isBusy, onPress}) => {
  const palette = usePalette();
  const isDark = useIsDark();
  const label = `Continue with ${PROVIDER_NAMES[way.provider]}`;
  const mark = way.provider === 'google' ? <GoogleMark /> : <Icon name="apple" />;

  // The App Store expects the system's own button, which cannot show that it is busy.
  if (way.flow === 'appleSheet' && !isBusy) {
    return (
      <AppleAuthenticationButton
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={isDark ? AppleAuthenticationButtonStyle.BLACK : AppleAuthenticationButtonStyle.WHITE_OUTLINE}
        cornerRadius={5}
        style={{height: 48}}
        onPress={onPress}
      />
    );
  }
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      onPress={onPress}
      className="min-h-48 flex-row items-center gap-s rounded-control border border-line bg-card px-m py-s"
    >
      <View aria-hidden className="w-24 items-center">{isBusy ? <ActivityIndicator color={palette.ink} /> : mark}</View>
      <Typography className="shrink text-center font-semibold">{label}</Typography>
    </Tappable>
  );
};
