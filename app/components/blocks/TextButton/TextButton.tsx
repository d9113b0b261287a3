import type {FC} from 'react';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {classNames} from '@/utils/classNames';

type TextButtonProps = {label: string; onPress: () => void; spokenLabel?: string; icon?: IconName; disabled?: boolean; className?: string};

export const TextButton: FC<TextButtonProps> = ({label, onPress, spokenLabel = label, icon, disabled, className}) => (
  <Tappable
    aria-label={spokenLabel}
    disabled={disabled}
    onPress={() => onPress()}
    className={classNames('flex-row items-center gap-xs', className)}
  >
    {icon && <Icon name={icon} size={20} tone="link" />}
    <Typography className="shrink font-semibold text-link">{label}</Typography>
  </Tappable>
);
