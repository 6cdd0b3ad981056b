import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useShare } from '../../hooks/useShare';
import { useBlockAction } from '../people/useBlockAction';
import ReportSheet from '../report/ReportSheet';
import { ActionSheet, IconButton } from '../shared';
import useStyles from './profile.styles';

/** Share, Report and Block, in the header of a public profile. */
export default function UserMenu({ user }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const me = useMe();
  const requireSignIn = useRequireSignIn();
  const block = useBlockAction(user);
  const { shareUser } = useShare();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  const actions = [
    {
      label: t('people.profile.report'),
      icon: 'flag-outline',
      onPress: () => requireSignIn(() => setSheet('report')),
    },
    block,
  ];

  return (
    <View style={styles.headerButtons}>
      <IconButton
        variant="header"
        icon="share-outline"
        label={t('people.profile.share')}
        onPress={() => shareUser(user)}
      />
      {me?.id !== user.id && (
        <IconButton
          variant="header"
          icon="ellipsis-vertical"
          label={t('people.profile.more')}
          onPress={() => setSheet('menu')}
        />
      )}
      <ActionSheet
        visible={sheet === 'menu'}
        title={user.displayName}
        actions={actions}
        onClose={close}
      />
      <ReportSheet
        visible={sheet === 'report'}
        target={{ type: 'user', id: user.id }}
        onClose={close}
      />
    </View>
  );
}
