import { Header, Screen } from '../shared';

export default function ConversationScreen() {
  return <Screen header={<Header title="Conversation" />} />;
}
