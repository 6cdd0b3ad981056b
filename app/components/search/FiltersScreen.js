import { Header, Screen } from '../shared';

export default function FiltersScreen() {
  return <Screen header={<Header title="Filters" />} />;
}
