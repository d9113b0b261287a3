import {DarkTheme, DefaultTheme, NavigationContainer, type Theme} from '@react-navigation/native';
import {StatusBar} from 'expo-status-bar';
import {type FC, useMemo} from 'react';
import {QuestionSheet} from '@/components/blocks/QuestionSheet/QuestionSheet';
import {usePalette} from '@/hooks/usePalette';
import {type Palette, PALETTES} from '@/utils/palette';
import {LINKS} from './links';
import {ScreenStack} from './ScreenStack';

function themeOf(palette: Palette): Theme {
  const {link, page, card, ink, line, accent} = palette;
  return {
    ...palette === PALETTES.dark ? DarkTheme : DefaultTheme,
    colors: {primary: link, background: page, card, text: ink, border: line, notification: accent},
  };
}

export const Navigation: FC = () => {
  const palette = usePalette();
  const theme = useMemo(() => themeOf(palette), [palette]);

  return (
    <NavigationContainer theme={theme} linking={LINKS}>
      <StatusBar style="auto" />
      <ScreenStack />
      <QuestionSheet />
    </NavigationContainer>
  );
};
