import L from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

/** Draws a React Native view at a point of a Leaflet map. */
export function MapMarker({ map, lat, lng, label, onPress, element }) {
  const [holder] = useState(() => document.createElement('div'));
  const pressable = Boolean(onPress);
  const onClick = useEffectEvent(() => onPress());

  useEffect(() => {
    const marker = L.marker([lat, lng], {
      icon: L.divIcon({ html: holder, className: '', iconSize: [0, 0] }),
      interactive: pressable,
      keyboard: false,
      riseOnHover: true,
    });
    // Leaflet tells a click from the end of a drag, and keeps it from the map.
    marker.on('click', () => onClick()).addTo(map);
    return () => marker.remove();
  }, [map, holder, lat, lng, pressable]);

  return createPortal(
    pressable ? (
      <button type="button" className="map-marker" aria-label={label}>
        {element}
      </button>
    ) : (
      <div
        className="map-marker"
        role="img"
        aria-label={label}
        aria-hidden={!label}
      >
        {element}
      </div>
    ),
    holder,
  );
}
