import {DarkTheme, DefaultTheme, NavigationContainer, type Theme} from '@react-navigation/native';
import {StatusBar} from 'expo-status-bar';
import {type FC, useMemo} from 'react';
import {QuestionSheet} from '@/components/blocks/QuestionSheet/QuestionSheet';
import {usePalette} from '@/hooks/usePalette';
import {PALETTES} from '@/utils/palette';
import {LINKS} from './links';
import {ScreenStack} from './ScreenStack';

export const Navigation: FC = () => {
  const palette = usePalette();
  const theme = useMemo((): Theme => ({
    ...palette === PALETTES.dark ? DarkTheme : DefaultTheme,
    colors: {primary: palette.link, background: palette.page, card: palette.card, text: palette.ink, border: palette.line, notification: palette.link},
  }), [palette]);

  return (
    <NavigationContainer theme={theme} linking={LINKS}>
      <StatusBar style="auto" />
      <ScreenStack />
      <QuestionSheet />
    </NavigationContainer>
  );
};
