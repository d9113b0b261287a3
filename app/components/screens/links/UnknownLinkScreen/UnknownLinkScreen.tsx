import type {FC} from 'react';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {Notice} from '@/components/blocks/Notice/Notice';
import {Page} from '@/components/blocks/Page/Page';
import type {ScreenProps} from '@/types/navigation';

export const UnknownLinkScreen: FC<ScreenProps<'NotFound'>> = ({navigation}) => (
  <Page className="justify-center">
    <Notice icon="map-marker-question-outline" title="There is nothing at this link" message="It may be mistyped or cut short.">
      <FilledButton label="Go to your map" onPress={() => navigation.popTo('Tabs', {screen: 'Map'})} />
    </Notice>
  </Page>
);
