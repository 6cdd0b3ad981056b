import { useTranslation } from 'react-i18next';
import { useContact } from '../../hooks/useContact';
import { useProfile } from '../../hooks/usePeople';
import { Button } from '../shared';

/** Shown only if the person shows their number to this user. */
export default function CallButton({ userId }) {
  const { t } = useTranslation();
  const { call } = useContact();
  const phone = useProfile(userId).data?.phone;
  return phone ? (
    <Button
      variant="secondary"
      icon="call-outline"
      title={t('people.call')}
      onPress={() => call(phone)}
    />
  ) : null;
}
