import React from 'react';
import {useFormatter} from '../../hooks/useFormatter';
import SegmentedControl from '../shared/SegmentedControl';
import {getRadiusOptionsKm} from './radiusOptions';

interface RadiusControlProps {
  label: string;
  value: number;
  onChange: (radiusKm: number) => void;
}

export default function RadiusControl(props: RadiusControlProps): React.JSX.Element {
  const formatter = useFormatter();
  const options = getRadiusOptionsKm(formatter.usesMiles).map(value => ({
    value,
    label: formatter.formatDistance(value, 0),
  }));
  return <SegmentedControl {...props} options={options} />;
}
