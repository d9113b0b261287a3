import type {FC} from 'react';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {classNames} from '@/utils/classNames';
import type {Palette} from '@/utils/palette';

type IconButtonProps = {icon: IconName; label: string; onPress: () => void; tone?: keyof Palette; disabled?: boolean; className?: string};

export const IconButton: FC<IconButtonProps> = ({icon, label, onPress, tone, disabled, className}) => (
  <Tappable aria-label={label} disabled={disabled} onPress={() => onPress()} className={classNames('items-center', className)}>
    <Icon name={icon} tone={tone} />
  </Tappable>
);
