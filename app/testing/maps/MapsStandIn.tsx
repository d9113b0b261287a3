// Stands in for react-native-maps, with the habits of Apple's and Google's maps that its native source shows.
import {fromScreen, type Viewport} from '@journal/core/geo/mercator';
import {Component, createContext} from 'react';
import {Platform, View} from 'react-native';

type Props = Record<string, any>;

export const DEFAULT_SIZE = {width: 390, height: 760};

/** What the native side has seen. It is emptied before each test. */
export const nativeMaps = {
  maps: [] as MapView[],
  markerMounts: [] as Marker[],
  size: DEFAULT_SIZE,
  /** Apple sometimes never says that a move has ended. */
  dropsRestEvents: false,
  takeSnapshot: async (): Promise<string> => 'file:///cache/route.jpg',
};

const isApple = Platform.OS === 'ios';
const MapContext = createContext<MapView | null>(null);

export default class MapView extends Component<Props> {
  state = {isReady: false};
  view: Viewport = {lat: 0, lng: 0, zoom: 0, ...nativeMaps.size};

  componentDidMount() {
    nativeMaps.maps.push(this);
    this.view = this.props.initialRegion ? this.fit(this.props.initialRegion) : this.aim(this.props.initialCamera);
    this.setState({isReady: true}, this.props.onMapReady);
  }

  componentWillUnmount() {
    nativeMaps.maps = nativeMaps.maps.filter((map) => map !== this);
  }

  animateToRegion(region: Props, duration: number) {
    this.moveTo(this.fit(region), duration);
  }

  setCamera(camera: Props) {
    this.moveTo(this.aim(camera), 0);
  }

  animateCamera(camera: Props, {duration}: Props) {
    if (!duration) throw new Error('The library would take half a second over this');
    this.moveTo(this.aim(camera), duration);
  }

  moveTo(view: Viewport, duration: number) {
    this.view = view;
    if (!isApple || duration === 0) this.emit('onRegionChange', false);
    if (!nativeMaps.dropsRestEvents) this.emit('onRegionChangeComplete', false);
  }

  async getMapBoundaries() {
    return this.bounds();
  }

  takeSnapshot() {
    return nativeMaps.takeSnapshot();
  }

  emit(name: 'onRegionChange' | 'onRegionChangeComplete', isGesture: boolean) {
    const {northEast, southWest} = this.bounds();
    const region = {
      latitude: isApple ? this.view.lat : (northEast.latitude + southWest.latitude) / 2,
      longitude: this.view.lng,
      latitudeDelta: northEast.latitude - southWest.latitude,
      longitudeDelta: isApple ? 360 * this.view.width / 256 / 2 ** this.view.zoom : northEast.longitude - southWest.longitude,
    };
    this.props[name]?.(region, {isGesture: isGesture && !isApple});
  }

  private bounds() {
    const corner = (x: number, y: number) => {
      const {lat, lng} = fromScreen({x, y}, this.view);
      return {latitude: lat, longitude: lng};
    };
    return {northEast: corner(this.view.width, 0), southWest: corner(0, this.view.height)};
  }

  private aim({center, zoom}: Props): Viewport {
    if (isApple) throw new Error("Apple's camera has no zoom");
    return {...this.view, lat: center.latitude, lng: center.longitude, zoom: Math.min(21, zoom)};
  }

  /** The closest view that holds the whole region. */
  private fit({latitude, longitude, latitudeDelta, longitudeDelta}: Props): Viewport {
    if (!isApple) throw new Error("Map size can't be 0: Google's map may not be laid out yet");
    const {width, height} = this.view;
    const pxPerDegree = Math.min(width / longitudeDelta, height * Math.cos(latitude * Math.PI / 180) / latitudeDelta);
    return {lat: latitude, lng: longitude, zoom: Math.min(21, Math.log2(pxPerDegree * 360 / 256)), width, height};
  }

  render() {
    const {children, onPress, onLongPress, ...props} = this.props;
    return <View testID="native-map" {...props}><MapContext value={this}>{this.state.isReady && children}</MapContext></View>;
  }
}

export class Marker extends Component<Props> {
  static contextType = MapContext;
  redraws = 0;
  /** Each place that it was moved to by command. */
  trail: Props[] = [];

  componentDidMount() {
    nativeMaps.markerMounts.push(this);
  }

  redraw() {
    this.redraws++;
  }

  setCoordinates(coordinate: Props) {
    this.trail.push(coordinate);
  }

  render() {
    const map = this.context as MapView;
    const press = () => {
      this.props.onPress?.({nativeEvent: {action: 'marker-press'}});
      if (isApple) map.props.onPress?.({nativeEvent: {coordinate: this.props.coordinate}});
    };
    return <View testID="native-marker" {...this.props} {...{onPress: press}} />;
  }
}

export function Polyline(props: Props) {
  if (props.coordinates.length < 2) throw new Error('A polyline needs two points');
  return <View testID="native-polyline" {...props} />;
}
