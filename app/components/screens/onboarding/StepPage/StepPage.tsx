import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {Page} from '@/components/blocks/Page/Page';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {classNames} from '@/utils/classNames';
import {type Step, STEPS} from './useStep';

type StepPageProps = PropsWithChildren<{step: Step; title: string; message: string}>;

export const StepPage: FC<StepPageProps> = ({step: {index, next, skip, back}, title, message, children}) => (
  <Page className="max-w-420 pb-xs">
    <View accessible role="img" aria-label={`Step ${index + 1} of ${STEPS.length}`} className="flex-row gap-xs py-xs">
      {STEPS.map((name, at) => <View key={name} className={classNames('h-4 flex-1 rounded-full', at <= index ? 'bg-accent' : 'bg-line')} />)}
    </View>
    <View className="gap-xs">
      <Typography role="heading" variant="title">{title}</Typography>
      <Typography className="text-muted">{message}</Typography>
    </View>
    <View className="grow gap-m">{children}</View>
    <View className="gap-xs">
      <ErrorText message={next.failure ?? skip.failure ?? back.failure} />
      <FilledButton label="Continue" isBusy={next.isBusy} onPress={next.run} />
      <View className="flex-row justify-between">
        <TextButton label="Back" onPress={back.run} />
        <TextButton label="Skip" onPress={skip.run} />
      </View>
    </View>
  </Page>
);
