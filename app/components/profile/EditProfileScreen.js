import { Header, Screen } from '../shared';

export default function EditProfileScreen() {
  return <Screen header={<Header title="EditProfile" />} />;
}
