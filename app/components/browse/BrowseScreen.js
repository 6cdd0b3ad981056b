import { Header, Screen } from '../shared';

export default function BrowseScreen() {
  return <Screen header={<Header title="Browse" />} />;
}
