import {type DocumentTitleOptions, getPathFromState, NavigationContainer, type Theme} from '@react-navigation/native';
import {StatusBar} from 'expo-status-bar';
import {useAtomValue} from 'jotai';
import {type FC, useMemo} from 'react';
import {View} from 'react-native';
import {QuestionSheet} from '@/components/blocks/QuestionSheet/QuestionSheet';
import {Spinner} from '@/components/blocks/Spinner/Spinner';
import {useAppServices} from '@/hooks/useAppServices';
import {usePalette} from '@/hooks/usePalette';
import {useRecorderUpkeep} from '@/hooks/useRecorderUpkeep';
import {answerOpenQuestion} from '@/utils/askToConfirm/openQuestion';
import {type Palette, PALETTES} from '@/utils/palette';
import {GuestStack} from './GuestStack';
import {launchLink} from './launchLink';
import {LINKS} from './links';
import {OnboardingStack} from './OnboardingStack';
import {ScreenStack} from './ScreenStack';
import {useOpeningState} from './useOpeningState';

/** The face of all other text. In a browser the navigator's own list of fonts can lead to another. */
const FONTS: Theme['fonts'] = {
  regular: {fontFamily: 'System', fontWeight: '400'},
  medium: {fontFamily: 'System', fontWeight: '500'},
  bold: {fontFamily: 'System', fontWeight: '600'},
  heavy: {fontFamily: 'System', fontWeight: '700'},
};

function themeOf(palette: Palette): Theme {
  const {link, page, card, ink, line, accent} = palette;
  return {
    dark: palette === PALETTES.dark,
    fonts: FONTS,
    colors: {primary: link, background: page, card, text: ink, border: line, notification: accent},
  };
}

const STACKS = {guest: GuestStack, onboarding: OnboardingStack, member: ScreenStack};

const PAGE_TITLE: DocumentTitleOptions = {formatter: (options, route) => `${options?.title ?? route?.name} · Activity Tracking Social`};

export const Navigation: FC = () => {
  const palette = usePalette();
  const theme = useMemo(() => themeOf(palette), [palette]);
  const area = useAtomValue(useAppServices().doorway.areaAtom);
  const openingState = useOpeningState(area);
  useRecorderUpkeep();

  if (area === 'checking') return <View className="flex-1 bg-page"><Spinner label="Loading your journal" /></View>;
  const AreaStack = STACKS[area];
  // Each area has its own links and history, so the browser's Back never leads to a screen that is not there.
  return (
    <NavigationContainer
      key={area}
      theme={theme}
      linking={LINKS[area]}
      initialState={openingState}
      documentTitle={PAGE_TITLE}
      onStateChange={(state) => {
        if (state && area === 'member') launchLink.keep(getPathFromState(state, LINKS.member.config));
        // The browser's Back can leave the screen that asked.
        answerOpenQuestion(false);
      }}
    >
      <StatusBar style="auto" />
      <AreaStack />
      <QuestionSheet />
    </NavigationContainer>
  );
};
