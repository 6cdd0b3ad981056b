import { useTranslation } from 'react-i18next';
import { copyText } from '../../device/clipboard';
import { useToast } from '../../hooks/useToast';
import { ActionSheet } from '../shared';

/** What can be done with a `message` that is pressed and held. `onReport` is for someone else's. */
export default function MessageMenu({ message, onReport, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const copy = () =>
    copyText(message.text).then(
      () => toast.success(t('chat.thread.copied')),
      () => toast.error(t('chat.thread.notCopied')),
    );
  return (
    <ActionSheet
      visible
      title={t('chat.thread.options')}
      onClose={onClose}
      actions={[
        message.text && {
          label: t('chat.thread.copy'),
          icon: 'copy-outline',
          onPress: copy,
        },
        onReport && {
          label: t('chat.thread.report'),
          icon: 'flag-outline',
          danger: true,
          onPress: onReport,
        },
      ]}
    />
  );
}
