import type {IconDefinition} from '@fortawesome/free-solid-svg-icons';
import type React from 'react';

export default function Icon({icon}: {icon: IconDefinition}): React.JSX.Element {
  const [width, height, , , path] = icon.icon;
  return (
    <svg className="icon" aria-hidden viewBox={`0 0 ${width} ${height}`}>
      <path d={String(path)} />
    </svg>
  );
}
