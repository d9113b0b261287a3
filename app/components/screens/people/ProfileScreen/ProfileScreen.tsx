import type {FC} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Notice} from '@/components/blocks/Notice/Notice';
import {Page} from '@/components/blocks/Page/Page';
import {RetryNotice} from '@/components/blocks/RetryNotice/RetryNotice';
import {SharedEntryList} from '@/components/blocks/SharedEntryList/SharedEntryList';
import {useAccount} from '@/hooks/useAccount';
import {useEntryPages} from '@/hooks/useEntryPages';
import {useProfile} from '@/hooks/useProfile';
import type {ScreenProps} from '@/types/navigation';
import {isMissing} from '@/utils/ApiGateway/isMissing';
import {ProfileCard} from './components/ProfileCard';
import {useAfterSync} from './utils/useAfterSync';

export const ProfileScreen: FC<ScreenProps<'Profile'>> = ({route: {params: {id}}}) => {
  const isOwn = useAccount().id === id;
  const insets = useSafeAreaInsets();
  const profile = useProfile(id);
  const pages = useEntryPages(id);
  const refresh = (): void => void Promise.all([profile.refetch(), pages.refresh()]);
  // An entry opened from here may have been edited, hidden or deleted.
  useAfterSync(() => isOwn && refresh());

  if (isMissing(profile.error)) {
    return <Page><Notice icon="account-question-outline" title="There is no such member" message="They may have deleted their account." /></Page>;
  }
  if (profile.isLoadingError && !isOwn) {
    return <Page><RetryNotice title="Couldn't load this profile" error={profile.error} onRetry={refresh} /></Page>;
  }
  return (
    <SharedEntryList
      pages={pages}
      onRefresh={refresh}
      header={<ProfileCard id={id} profile={profile.data} />}
      whenEmpty={<Notice icon="earth" title="No public entries" message={isOwn ? 'Open an entry and turn on Public to show it here.' : undefined} />}
      bottomInset={insets.bottom}
    />
  );
};
