import {formatCount} from '@journal/core/format/formatCount';
import type {FC} from 'react';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {MenuRow} from '@/components/blocks/MenuRow/MenuRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {useAccount} from '@/hooks/useAccount';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';
import {usePendingCount} from '@/hooks/usePendingCount';
import {askToConfirm} from '@/utils/askToConfirm/askToConfirm';

export const AccountRows: FC = () => {
  const {membership} = useAppServices();
  const {email} = useAccount();
  const pendingCount = usePendingCount();

  const signOut = useAction(async () => {
    const isSure = pendingCount === 0 || await askToConfirm({
      title: `${formatCount(pendingCount, 'change')} pending sync`,
      message: 'What has not synced stays on this device only, until you sign in here again.',
      confirmLabel: 'Sign out anyway',
    });
    if (isSure) await membership.signOut();
  });

  const deleteAccount = useAction(async () => {
    const isSure = await askToConfirm({
      title: 'Delete your account?',
      message: 'All your entries, routes and photos will be deleted for good.',
      confirmLabel: 'Delete for good',
    });
    if (isSure) await membership.deleteAccount();
  });

  return (
    <>
      <RowGroup title="Account">
        <MenuRow label="Sign out" value={email ?? undefined} disabled={signOut.isBusy} onPress={signOut.run} />
        <MenuRow label="Delete account" disabled={deleteAccount.isBusy} onPress={deleteAccount.run} />
      </RowGroup>
      <ErrorText message={signOut.failure ?? deleteAccount.failure} />
    </>
  );
};
