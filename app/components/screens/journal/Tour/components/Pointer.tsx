import type {FC} from 'react';
import {View, type ViewProps} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Typography} from '@/components/blocks/Typography/Typography';
import {classNames} from '@/utils/classNames';
import {MascotFace} from './MascotFace';

const SAYINGS = {
  calendar: {title: 'Your calendar', text: 'Each activity leaves a dot on its day, and each first earns a star.', tip: '-bottom-7 self-center'},
  counts: {title: 'Your followers', text: 'Up here is how many members follow you, and how many you follow.', tip: '-top-7 left-100'},
};

type PointerProps = Pick<ViewProps, 'onLayout' | 'children'> & {at: keyof typeof SAYINGS};

/** The mascot's speech bubble; its children are the ways on. */
export const Pointer: FC<PointerProps> = ({at, onLayout, children}) => (
  <View testID="tour-pointer" onLayout={onLayout}>
    <View className={classNames('absolute h-16 w-16 bg-accent', SAYINGS[at].tip)} style={{transform: [{rotate: '45deg'}]}} />
    <Card className="gap-0 pb-xs">
      <View className="flex-row gap-s">
        <MascotFace size={40} />
        <View aria-live="polite" className="flex-1">
          <Typography role="heading" className="font-bold">{SAYINGS[at].title}</Typography>
          <Typography>{SAYINGS[at].text}</Typography>
        </View>
      </View>
      <View className="flex-row">{children}</View>
    </Card>
  </View>
);
