import type {Credentials} from '@journal/core/members/memberSchemas';
import {type FC, type PropsWithChildren, useRef, useState} from 'react';
import type {TextInput} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {Page} from '@/components/blocks/Page/Page';
import {TextField} from '@/components/blocks/TextField/TextField';
import {ProviderButtons} from '@/components/screens/account/ProviderButtons/ProviderButtons';
import {useAction} from '@/hooks/useAction';

type CredentialsFormProps = PropsWithChildren<{
  submitLabel: string;
  isNewAccount?: boolean;
  onSubmit: (credentials: Credentials) => Promise<unknown>;
}>;

export const CredentialsForm: FC<CredentialsFormProps> = ({submitLabel, isNewAccount, onSubmit, children}) => {
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const passwordInput = useRef<TextInput>(null);
  const submit = useAction(() => onSubmit({email, password}));

  return (
    <Page className="max-w-420">
      <Card className="gap-0 py-xs">
        <TextField
          isStacked
          label="E-mail"
          value={email}
          onChangeText={setEmail}
          error={submit.fieldErrors.email}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <TextField
          ref={passwordInput}
          isStacked
          secureTextEntry
          label="Password"
          hint={isNewAccount && !submit.fieldErrors.password ? 'At least 8 characters' : undefined}
          value={password}
          onChangeText={setPassword}
          error={submit.fieldErrors.password}
          autoComplete={isNewAccount ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          enterKeyHint="go"
          onSubmitEditing={() => submit.run()}
        />
      </Card>
      <ErrorText message={submit.failure} />
      <FilledButton label={submit.failure ? 'Retry' : submitLabel} isBusy={submit.isBusy} onPress={submit.run} />
      {children}
      <ProviderButtons />
    </Page>
  );
};
