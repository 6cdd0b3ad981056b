import { Header, Screen } from '../shared';

export default function ListingScreen() {
  return <Screen header={<Header title="Listing" />} />;
}
