import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenListing } from '../../hooks/useListingCache';
import { unbroken } from '../../utils/gearText';
import MessageButton from '../chat/MessageButton';
import MoreButton from '../listing/MoreButton';
import { Avatar, Card, Price, Text, Touchable } from '../shared';
import useStyles from './WantedBy.styles';

function WantedRow({ wanted }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const open = useOpenListing();
  const name = wanted.owner.displayName;
  return (
    <View style={styles.row}>
      <Touchable style={styles.wanted} onPress={() => open(wanted)}>
        <Avatar user={wanted.owner} size={36} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {unbroken(wanted.title)}
          </Text>
          <Price listing={wanted} variant="label" />
        </View>
      </Touchable>
      <MessageButton
        compact
        listing={wanted}
        variant="secondary"
        aria-label={t('matches.messageTo', { name })}
        style={styles.message}
      />
    </View>
  );
}

/** Shows a seller who is looking for their gear. */
export default function WantedBy({ list }) {
  const { t } = useTranslation();
  const count = new Set(list.items.map(item => item.ownerId)).size;
  return (
    <Card
      title={
        list.hasMore && count > 1
          ? t('matches.wantedByMany', { number: count })
          : t('matches.wantedBy', { count })
      }
    >
      {list.items.map(wanted => (
        <WantedRow key={wanted.id} wanted={wanted} />
      ))}
      <MoreButton list={list} />
    </Card>
  );
}
