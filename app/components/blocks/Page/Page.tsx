import {HeaderHeightContext} from '@react-navigation/elements';
import {type FC, type PropsWithChildren, useContext} from 'react';
import {KeyboardAvoidingView, Platform, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {classNames} from '@/utils/classNames';

/** For the content of a page or list: centred, and no wider than reads well. */
export const COLUMN = 'w-full max-w-column gap-m self-center p-m';

/** A scrolling column that keeps the focused field above the keyboard. */
export const Page: FC<PropsWithChildren<{className?: string}>> = ({className, children}) => {
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const insets = useSafeAreaInsets();
  return (
    // iOS moves the scroll view's own insets; an edge-to-edge Android window is not resized, so it is padded.
    <KeyboardAvoidingView enabled={Platform.OS === 'android'} behavior="padding" keyboardVerticalOffset={headerHeight} className="flex-1 bg-page">
      <ScrollView automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
        <View className="grow" style={{paddingTop: headerHeight ? 0 : insets.top, paddingBottom: insets.bottom}}>
          <View className={classNames(COLUMN, 'grow', className)}>{children}</View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};
