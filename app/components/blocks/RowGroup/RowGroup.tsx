import {Children, type FC, isValidElement, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Typography} from '@/components/blocks/Typography/Typography';

type RowGroupProps = PropsWithChildren<{
  title?: string;
  /** Inside a sheet or another card, where it needs no card of its own. */
  isBare?: boolean;
}>;

/** Rows with hairlines between them. */
export const RowGroup: FC<RowGroupProps> = ({title, isBare, children}) => {
  const rows = Children.toArray(children).filter(isValidElement).map((row, index) => (
    <View key={row.key} className={index ? 'border-t border-line' : undefined}>{row}</View>
  ));
  return (
    <View className="gap-xs">
      {title !== undefined && <Typography role="heading" variant="caption" className="px-m font-semibold">{title}</Typography>}
      {isBare ? <View>{rows}</View> : <Card className="gap-0 py-0">{rows}</Card>}
    </View>
  );
};
