import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import { haversineKm } from '../../rules/geo';
import { describeView } from './mapCamera';
import { MapView } from './MapView';

const TARIFA = { lat: 36.01, lng: -5.6 };

async function showMap(props) {
  const [ref, onViewChange] = [createRef(), jest.fn()];
  render(
    <MapView
      ref={ref}
      initialCenter={TARIFA}
      initialRadiusKm={50}
      accessibilityLabel="Map"
      onViewChange={onViewChange}
      {...props}
    />,
  );
  await act(async () => {});
  return {
    view: () => onViewChange.mock.lastCall[0],
    moveTo: target => act(async () => ref.current.moveTo(target)),
  };
}

test('it opens on the whole radius, and moves to a radius or a zoom', async () => {
  const { view, moveTo } = await showMap();
  const kmToEdge = () => haversineKm(TARIFA, { ...TARIFA, lng: view().east });
  expect(kmToEdge()).toBeCloseTo(55, 0);
  await moveTo({ ...TARIFA, radiusKm: 10 });
  expect(kmToEdge()).toBeCloseTo(11, 0);
  await moveTo({ ...TARIFA, zoom: 9 });
  expect(view()).toMatchObject({ zoom: 9, center: TARIFA });
  expect(view().east - view().west).toBeCloseTo((360 * 390) / 512 / 2 ** 9);
});

test('across 180°, west lies beyond east', async () => {
  const { view } = await showMap({ initialCenter: { lat: -16.8, lng: 179.9 } });
  expect(view().west).toBeGreaterThan(179);
  expect(view().east).toBeLessThan(-179);
});

test.each([
  [170, 190, { west: 170, east: -170 }],
  [-400, -350, { west: -40, east: 10 }],
  [-100, 300, { west: -180, east: 180 }],
])('a browser view from %d° to %d° is wrapped', (west, east, wrapped) => {
  const [southWest, northEast] = [
    { lat: 0, lng: west },
    { lat: 9, lng: east },
  ];
  expect(
    describeView({ southWest, northEast, center: southWest, tileZoom: 3 }),
  ).toMatchObject(wrapped);
});

test('markers and the map each get their own presses', async () => {
  const [onMarker, onPress] = [jest.fn(), jest.fn()];
  const marker = {
    key: 'a',
    ...TARIFA,
    label: '30 listings',
    onPress: onMarker,
    element: <Text>30</Text>,
  };
  await showMap({ markers: [marker], onPress });
  fireEvent.press(screen.getByRole('button', { name: '30 listings' }));
  fireEvent(screen.getByLabelText('Map'), 'tap', { lat: 1, lng: 2 });
  expect(onMarker).toHaveBeenCalledTimes(1);
  expect(onPress.mock.calls).toEqual([[{ lat: 1, lng: 2 }]]);
});

test('a view of the whole world stays around its centre', async () => {
  const centre = { lat: 25, lng: 0 };
  const { view } = await showMap({
    initialCenter: centre,
    initialRadiusKm: 9000,
  });
  expect(view().center).toEqual(centre);
  expect(view().west).toBeLessThan(-60);
  expect(view().east).toBeGreaterThan(60);
});
