import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useRatingsOf } from '../../hooks/useRatings';
import { nameOf } from '../chat/labels';
import PersonCard from '../people/PersonCard';
import { Stars } from '../people/Stars';
import { EmptyState, PagedList, Text } from '../shared';
import useStyles from './profile.styles';

function Rating({ rating: { rater, raterRole, stars, note, createdAt } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={[styles.column, styles.spaced]}>
      <PersonCard
        user={{ ...rater, displayName: nameOf(t, rater) }}
        footer={note && <Text selectable>{note}</Text>}
      >
        <Stars value={stars} />
        <Text variant="caption">
          {`${t(`people.rating.role.${raterRole}`)} · ${format.timeAgo(createdAt)}`}
        </Text>
      </PersonCard>
    </View>
  );
}

const renderRating = ({ item }) => <Rating rating={item} />;

export default function RatingsSection({ user, header }) {
  const { t } = useTranslation();
  return (
    <PagedList
      list={useRatingsOf(user.id)}
      header={header}
      renderItem={renderRating}
      empty={
        <EmptyState
          icon="star-outline"
          title={t('common.noRatings')}
          text={t('people.profile.noRatingsText')}
        />
      }
    />
  );
}
