import type {FC} from 'react';
import {ActivityIndicator} from 'react-native';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {usePalette} from '@/hooks/usePalette';
import {classNames} from '@/utils/classNames';

type FilledButtonProps = {label: string; onPress: () => void; icon?: IconName; isBusy?: boolean; disabled?: boolean; className?: string};

export const FilledButton: FC<FilledButtonProps> = ({label, onPress, icon, isBusy = false, disabled, className}) => {
  const palette = usePalette();
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => onPress()}
      className={classNames('min-h-48 flex-row items-center gap-s rounded-control bg-accent px-l py-s', className)}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={palette.white} /> : icon && <Icon name={icon} tone="white" />}
      <Typography className="shrink text-center font-semibold text-white">{label}</Typography>
    </Tappable>
  );
};
