import type {FC} from 'react';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {CredentialsForm} from '@/components/screens/account/CredentialsForm/CredentialsForm';
import {useAppServices} from '@/hooks/useAppServices';
import {useSignInState} from '@/hooks/useSignInState';
import type {ScreenProps} from '@/types/navigation';

export const SignInScreen: FC<ScreenProps<'SignIn'>> = ({navigation}) => {
  const {membership} = useAppServices();
  const hasExpired = useSignInState() === 'expired';
  return (
    <CredentialsForm submitLabel="Sign in" onSubmit={(credentials) => membership.signIn(credentials)}>
      <TextButton label="New here? Create an account" onPress={() => navigation.navigate('SignUp')} />
      {hasExpired && (
        <Typography variant="caption" className="text-center">
          You were signed out. What you recorded is safe on this device, and syncs when you sign in again.
        </Typography>
      )}
    </CredentialsForm>
  );
};
