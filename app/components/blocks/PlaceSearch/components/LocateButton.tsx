import type {Position} from '@journal/core/geo/position';
import type {FC} from 'react';
import {View} from 'react-native';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';
import {NOT_LOCATED} from '@/utils/Locator/Locator';

export const LocateButton: FC<{label: string; onLocated: (position: Position) => unknown}> = ({label, onLocated}) => {
  const {locator} = useAppServices();
  const {run, isBusy, failure} = useAction(async () => {
    const position = await locator.currentPosition();
    if (!position) throw new Error(NOT_LOCATED);
    await onLocated(position);
  });
  return (
    <View className={failure ? 'pb-s' : undefined}>
      <TextButton icon="crosshairs-gps" label={isBusy ? 'Finding you…' : label} disabled={isBusy} onPress={run} className="self-start" />
      <ErrorText message={failure} />
    </View>
  );
};
