import { Header, Screen } from '../shared';

export default function PostFormScreen() {
  return <Screen header={<Header title="PostForm" />} />;
}
