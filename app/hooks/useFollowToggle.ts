import type {Person} from '@journal/core/people/peopleSchemas';
import {useQueryClient} from '@tanstack/react-query';
import {findPeopleQueryKey, getProfileQueryKey} from '@/openapi-client/@tanstack/react-query.gen';
import {follow, unfollow} from '@/openapi-client/sdk.gen';
import {useAccount} from './useAccount';
import {useAction} from './useAction';
import {FEED_KEY} from './useEntryPages';

/** Follows or unfollows, and brings every screen that shows the result up to date. */
export function useFollowToggle({id, isFollowed}: Person): ReturnType<typeof useAction<[]>> {
  const queryClient = useQueryClient();
  const ownId = useAccount().id;
  return useAction(async () => {
    const {data: profile} = await (isFollowed ? unfollow : follow)({path: {id}, throwOnError: true});
    const profileKey = getProfileQueryKey({path: {id}});
    await queryClient.cancelQueries({queryKey: profileKey});
    queryClient.setQueryData(profileKey, profile);
    // Asking again would take a followed suggestion away from under the thumb.
    queryClient.setQueriesData<{items: Person[]}>({queryKey: findPeopleQueryKey()}, (found) =>
      found && {items: found.items.map((person) => person.id === id ? profile : person)});
    for (const queryKey of [getProfileQueryKey({path: {id: ownId}}), FEED_KEY]) void queryClient.resetQueries({queryKey});
  });
}
