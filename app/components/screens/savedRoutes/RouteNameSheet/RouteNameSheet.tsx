import {routeNameSchema} from '@journal/core/savedRoutes/savedRouteSchemas';
import type {FC} from 'react';
import {NameSheet, type NameSheetProps} from '@/components/blocks/NameSheet/NameSheet';

export const RouteNameSheet: FC<Omit<NameSheetProps, 'label' | 'saveLabel' | 'schema'>> = (props) => (
  <NameSheet label="Route name" saveLabel="Save route" schema={routeNameSchema} {...props} />
);
