import {isSameValue} from '@journal/core/history/keepIdentity';
import type {Favourite, NewFavourite} from '@journal/core/places/placeSchemas';
import type {QueryClient} from '@tanstack/react-query';
import {createFavourite, deleteFavourite, listFavourites, renameFavourite} from '@/openapi-client/sdk.gen';
import type {Bookmarks} from '@/utils/Bookmarks/Bookmarks';
import type {Gatekeeper} from '@/utils/Gatekeeper/Gatekeeper';

type Dependencies = {gatekeeper: Gatekeeper; bookmarks: Bookmarks; queryClient: QueryClient};

const COPY = 'favourites';

export const FAVOURITES_KEY = ['favourites'];

/** The member's favourite places. Changes go straight to the server; the device keeps a copy to show offline. */
export class FavouriteShelf {
  constructor(private readonly deps: Dependencies) {}

  async fetch(): Promise<Favourite[]> {
    const {bookmarks, gatekeeper} = this.deps;
    const {memberId} = gatekeeper;
    const {items} = (await listFavourites({throwOnError: true})).data;
    const isNews = !isSameValue(items, await this.readCopy() ?? []);
    if (isNews && gatekeeper.memberId === memberId) await bookmarks.write(COPY, items);
    return items;
  }

  async readCopy(): Promise<Favourite[] | null> {
    return await this.deps.bookmarks.read<Favourite[]>(COPY) ?? null;
  }

  async save(favourite: NewFavourite): Promise<void> {
    const {data: saved} = await this.change(createFavourite({body: favourite, throwOnError: true}));
    // An earlier try, whose reply was lost, got there under another name.
    if (saved.name !== favourite.name) await this.rename(favourite.id, favourite.name);
  }

  async rename(id: string, name: string): Promise<void> {
    await this.change(renameFavourite({path: {id}, body: {name}}));
  }

  async remove(id: string): Promise<void> {
    await this.change(deleteFavourite({path: {id}}));
  }

  /** A call that failed may still have been carried out, so the lists are fetched again either way. */
  private async change<Reply>(call: Promise<Reply>): Promise<Reply> {
    const {queryClient} = this.deps;
    try {
      return await call;
    } finally {
      for (const queryKey of [FAVOURITES_KEY, [{_id: 'searchPlaces'}]]) {
        await queryClient.cancelQueries({queryKey});
        void queryClient.invalidateQueries({queryKey});
      }
    }
  }
}
