import { Header, Screen } from '../shared';

export default function FollowersScreen() {
  return <Screen header={<Header title="Followers" />} />;
}
