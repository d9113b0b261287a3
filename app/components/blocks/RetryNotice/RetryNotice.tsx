import type {FC} from 'react';
import {Notice} from '@/components/blocks/Notice/Notice';
import {TextButton} from '@/components/blocks/TextButton/TextButton';

/** A read from the server that failed, with its cause. */
export const RetryNotice: FC<{title: string; error: unknown; onRetry: () => void}> = ({title, error, onRetry}) => (
  <Notice icon="cloud-off-outline" title={title} message={error instanceof Error ? error.message : undefined}>
    <TextButton label="Retry" onPress={onRetry} />
  </Notice>
);
