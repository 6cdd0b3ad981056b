import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionSheet, IconButton } from '../shared';
import useStyles from './profile.styles';

/** Settings for everyone, and for a signed-in user the rest of their pages. */
export default function OwnMenu({ me }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const link = (key, icon, ...route) => ({
    label: t(key),
    icon,
    onPress: () => navigation.navigate(...route),
  });
  return (
    <View style={styles.headerButtons}>
      <IconButton
        variant="header"
        icon="settings-outline"
        label={t('people.own.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
      {me && (
        <>
          <IconButton
            variant="header"
            icon="ellipsis-vertical"
            label={t('people.profile.more')}
            onPress={() => setOpen(true)}
          />
          <ActionSheet
            visible={isOpen}
            title={me.displayName}
            onClose={() => setOpen(false)}
            actions={[
              link('people.own.viewPublic', 'eye-outline', 'User', {
                id: me.id,
              }),
              link('people.own.ratings', 'star-outline', 'User', {
                id: me.id,
                section: 'ratings',
              }),
              link('people.profile.followers', 'people-outline', 'Followers'),
              link('people.block.title', 'ban', 'BlockedUsers'),
            ]}
          />
        </>
      )}
    </View>
  );
}
