import type {FC, PropsWithChildren} from 'react';
import {Notice} from '@/components/blocks/Notice/Notice';
import {Spinner} from '@/components/blocks/Spinner/Spinner';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {useAppServices} from '@/hooks/useAppServices';
import {useHistory} from '@/hooks/useHistory';

/** Stands in for what is true only of a complete history, such as "there is nothing here". */
export const HistoryGap: FC<PropsWithChildren> = ({children}) => {
  const {history} = useAppServices();
  const {isComplete, status} = useHistory();
  if (isComplete) return children;
  if (status === 'loading') return <Spinner label="Loading your journal" />;
  return (
    <Notice icon="cloud-off-outline" title="Couldn't load your journal">
      <TextButton label="Retry" onPress={() => history.refresh()} />
    </Notice>
  );
};
