import {RELAY_PATH} from '@journal/core/members/socialSignIn';
import {useQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';
import {getConfigOptions} from '@/openapi-client/@tanstack/react-query.gen';
import {signInWithProvider} from '@/openapi-client/sdk.gen';
import {askProvider} from '@/utils/askProvider/askProvider';
import {wayToAsk, type WayToAsk} from '@/utils/askProvider/wayToAsk';
import {ProviderButton} from './components/ProviderButton';

const ASK_AGAIN_MS = 5_000;

/** A button for each provider that the server offers. Started offline, they appear when the server can be reached. */
export const ProviderButtons: FC = () => {
  const {api, membership} = useAppServices();
  const config = useQuery({...getConfigOptions(), refetchInterval: ({state}) => state.data ? false : ASK_AGAIN_MS});
  const [chosen, setChosen] = useState<WayToAsk>();
  const signIn = useAction(async (way: WayToAsk) => {
    setChosen(way);
    const proof = await askProvider(way, api.addressOf(`/api${RELAY_PATH}`));
    if (proof) await membership.adopt((await signInWithProvider({...api.using(null), body: proof})).data);
  });

  // A 0.1.0 server names no providers.
  const ways = config.data?.providers?.flatMap((offer) => wayToAsk(offer) ?? []);
  if (!ways?.length) return null;
  return (
    <View className="gap-s">
      <ErrorText message={signIn.failure ?? Object.values(signIn.fieldErrors)[0]} />
      {ways.map((way) => (
        <ProviderButton key={way.provider} way={way} isBusy={signIn.isBusy && way.provider === chosen?.provider} onPress={() => signIn.run(way)} />
      ))}
    </View>
  );
};
