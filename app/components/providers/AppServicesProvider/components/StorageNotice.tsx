import type {ComponentProps, FC} from 'react';
import {View} from 'react-native';
import {Notice} from '@/components/blocks/Notice/Notice';
import {COLUMN} from '@/components/blocks/Page/Page';

export const StorageNotice: FC<ComponentProps<typeof Notice>> = (props) => (
  <View role="main" className="flex-1 justify-center bg-page">
    <View className={COLUMN}>
      <Notice {...props} />
    </View>
  </View>
);
