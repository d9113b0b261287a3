import {advanceSnapshot, snapshotOfPages} from '@journal/core/history/advanceSnapshot';
import type {HistoryPage} from '@journal/core/history/historySchemas';
import type {HistorySnapshot} from '@journal/core/history/historyView';
import {getHistoryChanges, getHistoryPage} from '@/openapi-client/sdk.gen';
import type {CallOptions} from '@/utils/ApiGateway/ApiGateway';

// More would only wait for a connection, with their timeouts running.
const PAGES_AT_ONCE = 4;

type Fetched = {snapshot: HistorySnapshot; deletedIds: string[]};

async function fetchPages(options: CallOptions): Promise<[HistoryPage, ...HistoryPage[]]> {
  const fetchPage = async (page: number): Promise<HistoryPage> => (await getHistoryPage({...options, query: {page}})).data;
  const pages: [HistoryPage, ...HistoryPage[]] = [await fetchPage(1)];
  const waiting = Array.from({length: Math.max(0, pages[0].pageCount - 1)}, (_, index) => index + 2);
  const work = async (): Promise<void> => {
    for (let page = waiting.shift(); page; page = waiting.shift()) pages.push(await fetchPage(page));
  };
  await Promise.all(Array.from({length: PAGES_AT_ONCE}, work)).finally(() => waiting.length = 0);
  return pages;
}

async function fetchChanges(options: CallOptions, known: HistorySnapshot): Promise<Fetched | null> {
  const {data: changes} = await getHistoryChanges({...options, query: {since: known.version}});
  return changes.mustReload ? null : {snapshot: advanceSnapshot(known, changes), deletedIds: changes.deletedIds};
}

/** The complete history: only the changes where that is possible, otherwise every page. */
export async function fetchHistory(options: CallOptions, known: HistorySnapshot | null): Promise<Fetched> {
  const advanced = known && await fetchChanges(options, known);
  if (advanced) return advanced;
  const pages = await fetchPages(options);
  const paged = snapshotOfPages(pages);
  const hasMoved = pages.some(({version}) => version !== paged.version);
  return (hasMoved ? await fetchChanges(options, paged) : null) ?? {snapshot: paged, deletedIds: []};
}
