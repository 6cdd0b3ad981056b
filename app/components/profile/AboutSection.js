import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { isBusiness } from '../../../rules/schemas/account';
import { useContact } from '../../hooks/useContact';
import { useFormat } from '../../hooks/useFormat';
import { Row, RowGroup, useBottomRoom } from '../shared';
import BaseCard from './BaseCard';
import useStyles from './profile.styles';

export default function AboutSection({ user, header }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { call, visit } = useContact();
  const paddingBottom = useBottomRoom();
  const { homeSpot, phone, website } = user;
  const hasBase = homeSpot && isBusiness(user.kind);
  return (
    <ScrollView contentContainerStyle={{ paddingBottom }}>
      {header}
      <View style={[styles.column, styles.spaced]}>
        {hasBase && <BaseCard user={user} />}
        <RowGroup>
          {homeSpot && !hasBase && (
            <Row
              icon="home-outline"
              title={t('auth.rider.spot')}
              subtitle={homeSpot.name}
            />
          )}
          {website && (
            <Row
              icon="globe-outline"
              title={t('people.website')}
              subtitle={website.replace(/^https?:\/\//, '')}
              onPress={() => visit(website)}
            />
          )}
          {phone && (
            <Row
              icon="call-outline"
              tint="success"
              title={t('people.profile.phone')}
              subtitle={phone}
              onPress={() => call(phone)}
            />
          )}
          <Row
            icon="calendar-outline"
            tint="warning"
            title={t('people.profile.memberSince')}
            subtitle={format.monthAndYear(user.createdAt)}
          />
        </RowGroup>
      </View>
    </ScrollView>
  );
}
