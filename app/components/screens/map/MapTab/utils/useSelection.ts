import {planTap} from '@journal/core/clustering/planTap';
import type {Pin} from '@journal/core/clustering/pinTypes';
import type {Insets} from '@journal/core/geo/fitView';
import type {Route} from '@journal/core/lines/route';
import {type Choice, type Chosen, followCamera, resolveChoice} from '@journal/core/mapView/choice';
import {idsInView} from '@journal/core/mapView/drawnPins';
import {frameRoutes} from '@journal/core/mapView/frameRoutes';
import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import type {ViewChange} from '@/components/blocks/MapSurface/types/MapSurfaceProps';
import type {MapCamera} from './useMapCamera';
import type {IndexedContent} from './useMapContent';

export type SelectionActions = {
  open: (route: Pick<Route, 'id' | 'type'>) => void;
  pressPin: (pin: Pin) => void;
  pressRoutes: (routes: readonly Route[]) => void;
  reveal: (entryId: string) => void;
  listChosen: () => void;
  listInView: () => void;
  closeList: () => void;
  clear: () => void;
  followView: (change: ViewChange) => void;
};

type Selection = {chosen: Chosen | null; listedIds: ReadonlySet<string> | undefined; actions: SelectionActions};

/** What taps on the map do, and what they leave chosen or listed. */
export function useSelection(content: IndexedContent, camera: MapCamera, insets: Insets): Selection {
  const navigation = useNavigation();
  const [choice, setChoice] = useState<Choice | null>(null);
  const [list, setList] = useState<'chosen' | ReadonlySet<string>>();
  const chosen = useMemo(() => choice && resolveChoice(choice, content, insets), [choice, content, insets]);

  const actions = useMemo((): SelectionActions => {
    const {starts, pinIndex} = content;
    const choose = (next: Choice | null, isListed = false): void => {
      setChoice(next);
      setList(isListed ? 'chosen' : undefined);
    };
    const open: SelectionActions['open'] = ({id, type}) => {
      if (type === 'saved') navigation.navigate('ConvertRoute', {routeId: id});
      else navigation.navigate('Entry', {id});
    };
    return {
      open,
      pressPin(pin) {
        if (pin.count === 1) return open(content.outings.get(pin.id)!);
        const plan = planTap(pinIndex, pin, camera.currentView(), insets);
        // The camera goes first: a gesture that this cuts short ends now, and must not clear the new choice.
        camera.moveTo(plan.view);
        choose({of: 'cluster', ids: pinIndex.membersOf(pin).map(({id}) => id), view: plan.view}, plan.list);
      },
      pressRoutes(routes) {
        if (routes.length === 0) choose(null);
        else if (routes.length === 1) open(routes[0]!);
        else choose({of: 'routes', ids: routes.map(({id}) => id), view: camera.currentView()}, true);
      },
      reveal(entryId) {
        if (!starts.has(entryId)) return;
        const view = frameRoutes(content, camera.currentView(), insets, new Set([entryId]));
        camera.moveTo(view, {isInstant: true});
        choose({of: 'entry', ids: [entryId], view});
      },
      listChosen: () => setList('chosen'),
      listInView: () => setList(idsInView(pinIndex, camera.currentView())),
      closeList: () => setList(undefined),
      clear: () => choose(null),
      followView: (change) => setChoice((current) => followCamera(current, change)),
    };
  }, [camera, content, insets, navigation]);

  return {chosen, listedIds: list === 'chosen' ? chosen?.ids : list, actions};
}
