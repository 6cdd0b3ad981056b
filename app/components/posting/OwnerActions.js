import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { HOUR } from '../../../rules/limits';
import { useFormat } from '../../hooks/useFormat';
import { ActionSheet, Button, IconButton, Text } from '../shared';
import useStyles from './MyListings.styles';
import { useOwnerActions } from './useOwnerActions';

const IN_THE_BAR = 2;
const ICONS_FROM_WIDTH = 380;

/** The owner's bar on a listing: the likeliest actions, and the rest in a sheet. */
export default function OwnerActions({ listing }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const isNarrow = useWindowDimensions().width < ICONS_FROM_WIDTH;
  const [open, setOpen] = useState(false);
  const { actionsFor, isBusy, sheet } = useOwnerActions({
    onDeleted: () => navigation.isFocused() && navigation.goBack(),
  });
  const actions = actionsFor(listing);
  const shown = actions.filter(({ danger }) => !danger).slice(0, IN_THE_BAR);
  // Who has just posted one item often has the next at hand.
  const isFresh = Date.now() - Date.parse(listing.publishedAt) < HOUR;
  const similar = actions.find(({ id }) => id === 'similar');
  const inSheet = actions.filter(action => !shown.includes(action));
  return (
    <>
      {listing.status === 'active' && (
        <View style={styles.term}>
          {!(isFresh && isNarrow) && (
            <Text variant="small">
              {t('post.mine.until', { date: format.date(listing.expiresAt) })}
            </Text>
          )}
          {isFresh && (
            <Button
              compact
              variant="plain"
              title={similar.label}
              icon={similar.icon}
              onPress={similar.onPress}
              style={styles.shortcut}
            />
          )}
        </View>
      )}
      <View style={styles.bar}>
        {shown.map(({ label, icon, onPress }, index) => (
          <Button
            key={label}
            variant={index === 0 ? 'primary' : 'secondary'}
            title={label}
            icon={isNarrow ? undefined : icon}
            disabled={isBusy}
            onPress={onPress}
            style={styles.barButton}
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
          actions={inSheet}
          onClose={() => setOpen(false)}
        />
        {sheet}
      </View>
    </>
  );
}
