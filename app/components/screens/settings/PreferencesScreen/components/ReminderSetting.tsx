import type {FC} from 'react';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ToggleRow} from '@/components/blocks/ToggleRow/ToggleRow';
import {useAccount} from '@/hooks/useAccount';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';

export const ReminderSetting: FC = () => {
  const {membership, notifier} = useAppServices();
  const {recordingReminder} = useAccount();
  const set = useAction(async (isOn: boolean) => {
    if (isOn && !await notifier.requestPermission()) throw new Error('Allow notifications for this app in your device’s settings first.');
    await membership.edit({recordingReminder: isOn});
  });
  return (
    <>
      <RowGroup title="Notifications">
        <ToggleRow label="Recording reminder" hint="Asks “Still recording?” after three hours." isOn={recordingReminder} onChange={set.run} />
      </RowGroup>
      <ErrorText message={set.failure} />
    </>
  );
};
