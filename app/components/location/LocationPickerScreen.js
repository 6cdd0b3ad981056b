import { Header, Screen } from '../shared';

export default function LocationPickerScreen() {
  return <Screen header={<Header title="LocationPicker" />} />;
}
