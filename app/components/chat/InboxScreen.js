import { Header, Screen } from '../shared';

export default function InboxScreen() {
  return <Screen header={<Header logo title="Inbox" />} />;
}
