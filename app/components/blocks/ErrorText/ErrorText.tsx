import type {FC} from 'react';
import {Typography} from '@/components/blocks/Typography/Typography';

export const ErrorText: FC<{message?: string | null}> = ({message}) =>
  message ? <Typography role="alert" aria-live="polite" variant="caption" className="text-link">{message}</Typography> : null;
