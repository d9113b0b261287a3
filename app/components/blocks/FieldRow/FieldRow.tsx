import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {Typography} from '@/components/blocks/Typography/Typography';

type FieldRowProps = PropsWithChildren<{
  label: string;
  hint?: string;
  error?: string;
  /** Puts the value under its label, for one that needs the whole width. */
  isStacked?: boolean;
}>;

export const FieldRow: FC<FieldRowProps> = ({label, hint, error, isStacked, children}) => (
  <View className="min-h-50 justify-center gap-xs py-s">
    <View className={isStacked ? 'gap-xs' : 'flex-row items-center justify-between gap-m'}>
      <Typography className={isStacked ? undefined : 'shrink'}>{label}</Typography>
      {children}
    </View>
    {hint !== undefined && <Typography variant="caption">{hint}</Typography>}
    <ErrorText message={error} />
  </View>
);
