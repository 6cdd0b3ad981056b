import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEnquirers, useMoveListing } from '../../hooks/useOwnListings';
import { useToast } from '../../hooks/useToast';
import {
  Avatar,
  Banner,
  BottomSheet,
  Button,
  Icon,
  LoadingState,
  Row,
  Text,
} from '../shared';
import useStyles from './MyListings.styles';

function BuyerRow({ chosen, ...row }) {
  const styles = useStyles();
  return (
    <Row
      role="radio"
      aria-checked={chosen}
      aria-label={row.title}
      right={
        <Icon
          name={chosen ? 'radio-button-on' : 'radio-button-off'}
          size={22}
          color={chosen ? 'accent' : 'muted'}
        />
      }
      style={styles.buyer}
      {...row}
    />
  );
}

/** Confirms a sale, which is final, and asks who bought it if anyone wrote.  */
export default function MarkSoldSheet({ listing, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const enquirers = useEnquirers(listing.id);
  const move = useMoveListing();
  const [buyerId, setBuyerId] = useState();
  const people = enquirers.data?.items ?? [];
  const words = `post.sold.${listing.type}`;
  const error = move.error ?? enquirers.error;

  async function markSold() {
    await move.mutateAsync({ id: listing.id, status: 'sold', buyerId });
    toast.success(t(`${words}.done`));
    onClose();
  }

  return (
    <BottomSheet
      visible
      title={t(`${words}.title`)}
      onClose={onClose}
      footer={
        <Button
          title={t(`${words}.confirm`)}
          loading={move.isPending}
          // A refusal shows in the sheet, as `move.error`.
          onPress={() => markSold().catch(() => {})}
        />
      }
    >
      <Text color="muted">
        {t('post.sold.final', { title: listing.title })}
      </Text>
      {enquirers.isLoading && <LoadingState />}
      {people.length > 0 && (
        <View role="radiogroup" aria-label={t(`${words}.question`)}>
          <Text variant="label">{t(`${words}.question`)}</Text>
          {people.map(person => (
            <BuyerRow
              key={person.id}
              left={<Avatar user={person} size={34} />}
              title={person.displayName}
              subtitle={
                person.id === buyerId ? t('post.sold.mayRate') : undefined
              }
              chosen={person.id === buyerId}
              onPress={() => setBuyerId(person.id)}
            />
          ))}
          <BuyerRow
            icon="person-outline"
            title={t('post.sold.nobody')}
            subtitle={t('post.sold.nobodyText')}
            chosen={!buyerId}
            onPress={() => setBuyerId(undefined)}
          />
        </View>
      )}
      {error && <Banner tone="danger" text={error.message} />}
    </BottomSheet>
  );
}
