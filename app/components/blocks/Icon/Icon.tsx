import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type {ComponentProps, FC} from 'react';
import {usePalette} from '@/hooks/usePalette';
import type {Palette} from '@/utils/palette';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

type IconProps = {name: IconName; size?: number; tone?: keyof Palette; color?: string};

/** Decoration: the control or text beside it carries the label. */
export const Icon: FC<IconProps> = ({name, size = 24, tone = 'ink', color}) => {
  const palette = usePalette();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? palette[tone]} />;
};
