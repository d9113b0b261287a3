import type {AccountEdit} from '@journal/core/members/memberSchemas';
import type {FC} from 'react';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {ChoiceChips} from '@/components/blocks/ChoiceChips/ChoiceChips';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {FieldRow} from '@/components/blocks/FieldRow/FieldRow';
import {MenuRow} from '@/components/blocks/MenuRow/MenuRow';
import {Page} from '@/components/blocks/Page/Page';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {SyncStatus} from '@/components/blocks/SyncStatus/SyncStatus';
import {ToggleRow} from '@/components/blocks/ToggleRow/ToggleRow';
import {useAccount} from '@/hooks/useAccount';
import {useAccountSync} from '@/hooks/useAccountSync';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';
import {useUnits} from '@/hooks/useUnits';
import type {ScreenProps} from '@/types/navigation';
import {AccountRows} from './components/AccountRows';
import {ReminderSetting} from './components/ReminderSetting';

const UNITS = [{value: 'km', label: 'Kilometres'}, {value: 'mi', label: 'Miles'}] as const;
const MAP_STYLES = [{value: 'standard', label: 'Standard'}, {value: 'night', label: 'Night'}] as const;

export const PreferencesScreen: FC<ScreenProps<'Settings'>> = ({navigation}) => {
  const {membership} = useAppServices();
  const account = useAccount();
  const sync = useAccountSync();
  const units = useUnits();
  const edit = useAction((change: AccountEdit) => membership.edit(change));

  return (
    <Page>
      <ErrorText message={edit.failure} />
      <RowGroup title="Profile">
        <MenuRow
          label="Name and photo"
          detail={account.displayName}
          leading={<Avatar member={account} />}
          onPress={() => navigation.navigate('NameAndPhoto')}
        />
        <MenuRow label="Home" value={account.city ?? (account.home ? undefined : 'Not set')} onPress={() => navigation.navigate('HomeSetting')} />
      </RowGroup>
      <RowGroup title="The + menu">
        <ToggleRow label="Golf" isOn={account.menuGolf} onChange={(menuGolf) => edit.run({menuGolf})} />
        <ToggleRow label="Gym" isOn={account.menuGym} onChange={(menuGym) => edit.run({menuGym})} />
      </RowGroup>
      <RowGroup title="Display">
        <FieldRow label="Units">
          <ChoiceChips label="Units" options={UNITS} value={units} onChange={(chosen) => edit.run({units: chosen})} />
        </FieldRow>
        <FieldRow label="Map style">
          <ChoiceChips label="Map style" options={MAP_STYLES} value={account.mapStyle} onChange={(mapStyle) => edit.run({mapStyle})} />
        </FieldRow>
        <ToggleRow label="Show the feed" isOn={account.friendsFeed} onChange={(friendsFeed) => edit.run({friendsFeed})} />
      </RowGroup>
      <ReminderSetting />
      <AccountRows />
      {sync?.refusal != null && <SyncStatus sync={sync} />}
    </Page>
  );
};
