import { Header, Screen } from '../shared';

export default function CategoryScreen() {
  return <Screen header={<Header title="Category" />} />;
}
