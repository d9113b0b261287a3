import {openingView} from '@journal/core/clustering/openingView';
import type {MapSize} from '@journal/core/geo/fitView';
import {frameRoutes} from '@journal/core/mapView/frameRoutes';
import {listingOf} from '@journal/core/mapView/listingOf';
import {useIsFocused} from '@react-navigation/native';
import {type FC, useEffect, useEffectEvent, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Camera} from '@/components/blocks/MapSurface/types/MapSurfaceProps';
import {useAccount} from '@/hooks/useAccount';
import {useDismissKey} from '@/hooks/useDismissKey';
import {useHistory} from '@/hooks/useHistory';
import {useKindFilter} from '../../utils/useKindFilter';
import {useMapCamera} from '../../utils/useMapCamera';
import {useMapContent} from '../../utils/useMapContent';
import {useSelection} from '../../utils/useSelection';
import {ActivitySheet} from '../ActivitySheet/ActivitySheet';
import {ChoiceChip} from '../ChoiceChip/ChoiceChip';
import {EmptyMapHint} from '../EmptyMapHint/EmptyMapHint';
import {MapControls} from '../MapControls/MapControls';
import {MapLayers} from '../MapLayers/MapLayers';
import {StatsHeader} from '../StatsHeader/StatsHeader';

type HistoryMapProps = {lastCamera: Camera | null; reveal: string | undefined; onRevealed: () => void};

const USUAL_HEADER_PX = 100;
const CONTROLS_PX = 44;
/** The chip stands above the map's scale and credits. */
const FOOT_PX = 96;
const NEIGHBOURHOOD_ZOOM = 15;

export const HistoryMap: FC<HistoryMapProps> = ({lastCamera, reveal, onRevealed}) => {
  const {entries} = useHistory();
  const {home} = useAccount();
  const isFocused = useIsFocused();
  const safeTop = useSafeAreaInsets().top;
  const [headerPx, setHeaderPx] = useState(USUAL_HEADER_PX);
  const insets = useMemo(() => ({top: safeTop + headerPx, right: CONTROLS_PX, bottom: FOOT_PX}), [safeTop, headerPx]);
  const filter = useKindFilter(entries);
  const content = useMapContent(filter.kinds);
  const camera = useMapCamera();
  const {chosen, listedIds, actions} = useSelection(content, camera, insets);
  const chosenListing = useMemo(() => chosen && listingOf(chosen.ids, content), [chosen, content]);
  const listing = useMemo(() => listedIds && listingOf(listedIds, content), [listedIds, content]);
  const hasPins = content.starts.size > 0;

  const aroundLatest = (size: MapSize): Camera => openingView(hasPins || !home ? [...content.starts.values()] : [home], size, insets);
  const goTo = (target: Camera): void => {
    actions.clear();
    camera.moveTo(target);
  };

  // A new member's map shows the world until their first activity gives it somewhere to go.
  const hadPins = useRef(hasPins);
  const showFirstActivity = useEffectEvent(() => camera.moveTo(aroundLatest(camera.currentView()), {isInstant: true}));
  useEffect(() => {
    if (hadPins.current || !hasPins || !camera.isReady || !isFocused) return;
    hadPins.current = true;
    showFirstActivity();
  }, [hasPins, camera.isReady, isFocused]);

  const showEntry = useEffectEvent((entryId: string) => {
    if (filter.kinds && !content.starts.has(entryId)) return filter.reset();
    actions.reveal(entryId);
    onRevealed();
  });
  useEffect(() => {
    if (reveal && camera.isReady && isFocused) showEntry(reveal);
  }, [reveal, camera.isReady, isFocused, filter.kinds]);

  useDismissKey(isFocused && chosen !== null, actions.clear);

  return (
    <View className="flex-1">
      <View pointerEvents="box-none" className="absolute inset-x-0 z-1 gap-s px-s" style={{top: safeTop}}>
        <View pointerEvents="box-none" className="pt-s" onLayout={({nativeEvent}) => setHeaderPx(nativeEvent.layout.height || headerPx)}>
          <StatsHeader filter={filter} onList={camera.isReady && hasPins ? actions.listInView : undefined} />
        </View>
        {camera.isReady && (
          <MapControls
            onFitAll={() => goTo(frameRoutes(content, camera.currentView(), insets))}
            onLocated={(position) => goTo({...position, zoom: Math.max(camera.currentView().zoom, NEIGHBOURHOOD_ZOOM)})}
          />
        )}
      </View>
      <View pointerEvents="box-none" className="absolute inset-x-76 bottom-50 z-1 items-center">
        {chosenListing && <ChoiceChip listing={chosenListing} actions={actions} />}
        {!hasPins && content.savedRoutes.length === 0 && <EmptyMapHint isFiltered={Boolean(filter.kinds)} />}
      </View>
      <MapLayers content={content} chosen={chosen} camera={camera} actions={actions} initialCamera={lastCamera ?? aroundLatest} />
      {listing && <ActivitySheet listing={listing} isOfView={listedIds !== chosen?.ids} isShown={isFocused} actions={actions} />}
    </View>
  );
};
