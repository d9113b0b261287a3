import {type DimensionValue, Platform} from 'react-native';

// Half of what the window has beyond `max-w-column`.
const MARGIN = 'max(0px, 50vw - 320px)' as DimensionValue;

/** In a wide browser the bars span the window, and their contents line up with the page's column. */
export const IN_COLUMN = Platform.select({
  web: {
    header: {headerLeftContainerStyle: {marginStart: MARGIN}, headerRightContainerStyle: {marginEnd: MARGIN}},
    tabBar: {paddingHorizontal: MARGIN},
  },
});
