import type {FC} from 'react';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {classNames} from '@/utils/classNames';
import {FLOATING} from '../../utils/floating';

type MapAlertProps = {icon: IconName; message: string; action: string; onPress: () => void};

export const MapAlert: FC<MapAlertProps> = ({icon, message, action, onPress}) => (
  <Tappable
    aria-label={`${message} — ${action}`}
    aria-live="polite"
    onPress={onPress}
    className={classNames(FLOATING, 'max-w-full flex-row items-center gap-s rounded-card px-m py-xs')}
  >
    <Icon name={icon} size={20} tone="muted" />
    <Typography className="shrink">{message} — <Typography className="font-semibold text-link">{action}</Typography></Typography>
  </Tappable>
);
