import { Header, Screen } from '../shared';

export default function SettingsScreen() {
  return <Screen header={<Header title="Settings" />} />;
}
