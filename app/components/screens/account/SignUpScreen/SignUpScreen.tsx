import type {FC} from 'react';
import {CredentialsForm} from '@/components/screens/account/CredentialsForm/CredentialsForm';
import {useAppServices} from '@/hooks/useAppServices';

export const SignUpScreen: FC = () => {
  const {membership} = useAppServices();
  return <CredentialsForm isNewAccount submitLabel="Create account" onSubmit={(credentials) => membership.register(credentials)} />;
};
