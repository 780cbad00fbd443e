import type React from 'react';
import './map.css';
import type {MapPalette} from './palettes';

interface MapCreditProps {
  palette: MapPalette;
  bottom?: number;
}

export default function MapCredit({palette, bottom = 0}: MapCreditProps): React.JSX.Element {
  return (
    <div
      className="map-credit"
      style={{bottom, color: palette.labels.town, background: palette.halo}}>
      © OpenStreetMap
    </div>
  );
}
