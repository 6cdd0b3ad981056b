import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { ActionSheet, Button, IconButton, Text } from '../shared';
import useStyles from './MyListings.styles';
import { useOwnerActions } from './useOwnerActions';

const IN_THE_BAR = 2;

/** The owner's bar on a listing: the likeliest actions, and the rest in a sheet. */
export default function OwnerActions({ listing }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { actionsFor, isBusy, sheet } = useOwnerActions({
    onDeleted: () => navigation.isFocused() && navigation.goBack(),
  });
  const actions = actionsFor(listing);
  const shown = actions.filter(({ danger }) => !danger).slice(0, IN_THE_BAR);
  return (
    <>
      {listing.status === 'active' && (
        <Text variant="small" center>
          {t('post.mine.until', { date: format.date(listing.expiresAt) })}
        </Text>
      )}
      <View style={styles.bar}>
        {shown.map(({ label, icon, onPress }, index) => (
          <Button
            key={label}
            variant={index === 0 ? 'primary' : 'secondary'}
            title={label}
            icon={icon}
            disabled={isBusy}
            onPress={onPress}
            style={styles.grow}
          />
        ))}
        <IconButton
          variant="outline"
          icon="ellipsis-horizontal"
          label={t('post.owner.more')}
          onPress={() => setOpen(true)}
        />
        <ActionSheet
          visible={open}
          title={listing.title}
          actions={actions.filter(action => !shown.includes(action))}
          onClose={() => setOpen(false)}
        />
        {sheet}
      </View>
    </>
  );
}
