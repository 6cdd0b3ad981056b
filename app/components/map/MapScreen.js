import { Header, Screen } from '../shared';

export default function MapScreen() {
  return <Screen header={<Header logo title="Map" />} />;
}
