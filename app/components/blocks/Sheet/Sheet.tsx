import {type FC, type PropsWithChildren, useEffect} from 'react';
import {KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {classNames} from '@/utils/classNames';
import {UNFOCUSABLE, useFocusReturn} from './utils/sheetFocus';

type SheetProps = PropsWithChildren<{
  title: string;
  onClose: () => void;
  /** The child is a list that scrolls by itself and fills a tall sheet. */
  holdsList?: boolean;
  /** The sheet is the whole of a screen that the navigator lays over another. */
  isScreen?: boolean;
}>;

const RISE_PX = 80;

/** Open while mounted. A tap outside, Escape and Android's Back all close it. */
export const Sheet: FC<SheetProps> = ({title, onClose, holdsList, isScreen, children}) => {
  const insets = useSafeAreaInsets();
  useFocusReturn();
  const minHeight = insets.top + 20;
  // Modal's own slide would move the scrim too, and on the web ignores Escape until it ends.
  const drop = useSharedValue(RISE_PX);
  useEffect(() => drop.set(withTiming(0, {duration: 160})), [drop]);
  const rising = useAnimatedStyle(() => ({flex: 1, transform: [{translateY: drop.get()}]}));

  const panel = (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
      <Animated.View style={rising}>
        <Pressable testID="sheet-backdrop" accessible={false} {...UNFOCUSABLE} onPress={onClose} className="grow" style={{minHeight}} />
        <View className={classNames('w-full max-w-column shrink self-center rounded-t-card bg-card', holdsList && 'h-[70%]')}>
          <View className="flex-row items-center pt-xs pr-xs pl-m">
            <Typography role="heading" variant="heading" className="flex-1">{title}</Typography>
            <IconButton icon="close" label="Close" tone="muted" onPress={onClose} />
          </View>
          {holdsList ? children : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-s px-m pb-m">{children}</ScrollView>
          )}
          <View style={{height: insets.bottom}} />
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
  // iOS cannot present a modal from a screen that is itself still being presented.
  if (isScreen && Platform.OS !== 'web') return panel;
  return <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>{panel}</Modal>;
};
