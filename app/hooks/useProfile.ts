import type {Profile} from '@journal/core/people/peopleSchemas';
import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {getProfileOptions} from '@/openapi-client/@tanstack/react-query.gen';

/** Asks again each time its screen comes to the front, as others change the counts. */
export function useProfile(id: string): UseQueryResult<Profile, unknown> {
  return useQuery({...getProfileOptions({path: {id}}), subscribed: useIsFocused()});
}
