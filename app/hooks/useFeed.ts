import {useSyncExternalStore} from 'react';
import type {Feed} from '@/utils/Feed/Feed';

export const useFeed = <Value>({subscribe, latest}: Feed<Value>): Value => useSyncExternalStore(subscribe, latest);
