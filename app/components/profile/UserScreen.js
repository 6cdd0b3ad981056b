import { Header, Screen } from '../shared';

export default function UserScreen() {
  return <Screen header={<Header title="User" />} />;
}
