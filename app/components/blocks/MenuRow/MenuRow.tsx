import type {FC, ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {Typography} from '@/components/blocks/Typography/Typography';

type MenuRowProps = {label: string; onPress: () => void; detail?: string; value?: string; leading?: ReactNode; disabled?: boolean};

export const MenuRow: FC<MenuRowProps> = ({label, onPress, detail, value, leading, disabled}) => (
  <Tappable
    aria-label={[label, detail, value].filter(Boolean).join(', ')}
    disabled={disabled}
    onPress={() => onPress()}
    className="min-h-50 flex-row items-center gap-s py-xs"
  >
    {leading}
    <View className="shrink grow">
      <Typography>{label}</Typography>
      {detail !== undefined && <Typography variant="caption">{detail}</Typography>}
    </View>
    {value !== undefined && <Typography numberOfLines={1} className="max-w-[55%] shrink-0 text-muted">{value}</Typography>}
    <Icon name="chevron-right" size={20} tone="muted" />
  </Tappable>
);
