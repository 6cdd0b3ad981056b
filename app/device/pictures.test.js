import { fireEvent, render, screen } from '@testing-library/react-native';
import { CachedImage } from './CachedImage';
import { PhotoViewer } from './PhotoViewer';

const PHOTOS = [
  { uri: 'https://gear.example/1.jpg' },
  { uri: 'https://gear.example/2.jpg' },
];

test('a private photo is asked for with its headers', () => {
  const photo = { ...PHOTOS[0], headers: { Authorization: 'Bearer jwt' } };
  render(<CachedImage {...photo} accessibilityLabel="Kite" />);
  expect(screen.getByRole('image', { name: 'Kite' }).props.source).toEqual(
    photo,
  );
});

test('the viewer opens on the chosen photo and can be closed', async () => {
  const onClose = jest.fn();
  render(
    <PhotoViewer
      visible
      photos={PHOTOS}
      index={1}
      onClose={onClose}
      closeLabel="Close"
    />,
  );
  await screen.findByText('2 / 2');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onClose).toHaveBeenCalled();
});
