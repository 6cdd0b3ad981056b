import { Header, Screen } from '../shared';

export default function BlockedUsersScreen() {
  return <Screen header={<Header title="BlockedUsers" />} />;
}
