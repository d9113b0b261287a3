import {type FC, type PropsWithChildren, useState} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {Typography} from '@/components/blocks/Typography/Typography';

export const Expander: FC<PropsWithChildren<{summary: string; isOpen: boolean}>> = ({summary, isOpen, children}) => {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      {!isOpen && (
        <Tappable aria-label={summary} aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} className="flex-row items-center gap-s">
          <Typography className="flex-1">{summary}</Typography>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="muted" />
        </Tappable>
      )}
      {(isOpen || isExpanded) && <View className="gap-s">{children}</View>}
    </View>
  );
};
