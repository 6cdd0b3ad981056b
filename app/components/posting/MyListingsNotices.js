import { useTranslation } from 'react-i18next';
import { useRenewAll } from '../../hooks/useOwnListings';
import { useToast } from '../../hooks/useToast';
import { Banner } from '../shared';
import useStyles from './MyListings.styles';

export function RenewAll({ count }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const toast = useToast();
  const renewAll = useRenewAll();
  const renew = () =>
    renewAll.mutateAsync().then(
      ({ renewed, left }) =>
        left > 0
          ? toast.info(t('post.toast.renewedSome', { renewed, left }))
          : toast.success(t('post.toast.renewedAll', { count: renewed })),
      error => toast.error(error.message),
    );
  return (
    <Banner
      tone="warning"
      icon="time"
      text={t('post.mine.expired', { count })}
      action={{
        title: t('post.mine.renewAll'),
        loading: renewAll.isPending,
        onPress: renew,
      }}
      style={styles.notice}
    />
  );
}

export function UnsentNotice({ drafts, onShow }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const countOf = state => drafts.filter(draft => draft.state === state).length;
  const state = ['refused', 'queued'].find(countOf);
  return state ? (
    <Banner
      tone={state === 'refused' ? 'danger' : 'accent'}
      text={t(`post.mine.${state}`, { count: countOf(state) })}
      action={{ title: t('post.mine.show'), onPress: onShow }}
      style={styles.notice}
    />
  ) : null;
}
