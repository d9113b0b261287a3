import type {FC} from 'react';
import {useAppServices} from '@/hooks/useAppServices';
import {MapAlert} from '../MapAlert/MapAlert';

export const LoadFailure: FC = () => {
  const {history} = useAppServices();
  return <MapAlert icon="cloud-off-outline" message="Couldn't load your routes" action="Retry" onPress={() => history.refresh()} />;
};
