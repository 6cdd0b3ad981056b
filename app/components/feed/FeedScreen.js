import { Header, Screen } from '../shared';

export default function FeedScreen() {
  return <Screen header={<Header logo title="Feed" />} />;
}
