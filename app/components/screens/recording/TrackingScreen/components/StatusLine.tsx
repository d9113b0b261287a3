import type {FC} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useAppServices} from '@/hooks/useAppServices';
import {classNames} from '@/utils/classNames';
import type {Status} from '../utils/describeStatus';

export const StatusLine: FC<Status> = ({icon, text, isTrouble, needsSettings}) => {
  const {openSettings} = useAppServices().locator.device;
  return (
    <View className="min-h-touch flex-row flex-wrap content-center items-center justify-center gap-x-m">
      <View className="shrink flex-row items-center gap-xs">
        <Icon name={icon} size={20} tone={isTrouble ? 'link' : 'muted'} />
        <Typography role="status" aria-live="polite" className={classNames('shrink font-semibold', isTrouble ? 'text-link' : 'text-muted')}>
          {text}
        </Typography>
      </View>
      {needsSettings && openSettings && <TextButton label="Open settings" onPress={openSettings} />}
    </View>
  );
};
