import { Header, Screen } from '../shared';

export default function PeopleScreen() {
  return <Screen header={<Header title="People" />} />;
}
