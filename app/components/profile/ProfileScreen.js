import { Header, Screen } from '../shared';

export default function ProfileScreen() {
  return <Screen header={<Header logo title="Profile" />} />;
}
