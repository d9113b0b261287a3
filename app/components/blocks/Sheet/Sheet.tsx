import type {FC, PropsWithChildren} from 'react';
import {KeyboardAvoidingView, Modal, Pressable, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {classNames} from '@/utils/classNames';

type SheetProps = PropsWithChildren<{
  title: string;
  onClose: () => void;
  /** The child is a list that scrolls by itself and fills a tall sheet. */
  holdsList?: boolean;
}>;

/** Open while mounted. A tap outside, Escape and Android's Back all close it. */
export const Sheet: FC<SheetProps> = ({title, onClose, holdsList, children}) => {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
        <Pressable testID="sheet-backdrop" accessible={false} tabIndex={-1} onPress={onClose} className="grow" style={{minHeight: insets.top + 20}} />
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
      </KeyboardAvoidingView>
    </Modal>
  );
};
