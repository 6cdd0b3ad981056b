import { Header, Screen } from '../shared';

export default function MatchesScreen() {
  return <Screen header={<Header title="Matches" />} />;
}
