import type React from 'react';
import type {MapViewProps} from '../../../src/platform/MapView';
import LeafletMapView from './LeafletMapView';
import StaticMapView from './StaticMapView';

export default function BrowserMapView(props: MapViewProps): React.JSX.Element {
  return props.isStatic ? <StaticMapView {...props} /> : <LeafletMapView {...props} />;
}
