import { Header, Screen } from '../shared';

export default function SearchScreen() {
  return <Screen header={<Header title="Search" />} />;
}
