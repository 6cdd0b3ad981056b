import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import { useBlockAction } from '../people/useBlockAction';
import {
  ActionSheet,
  Avatar,
  Header,
  IconButton,
  Text,
  Touchable,
} from '../shared';
import useStyles from './ConversationHeader.styles';
import { nameOf } from './labels';

const ONE_LINE = {
  color: 'onFill',
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
};

/** The other person, who opens their profile, and the menu. `onReport` is for their latest message. */
export default function ConversationHeader({ conversation, onReport }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [menuOpen, setMenuOpen] = useState(false);
  const { other, listing, closed } = conversation;
  const block = useBlockAction(other);
  const isThere = closed !== 'gone';
  const name = nameOf(t, other);
  const openProfile = () => navigation.navigate('User', { id: other.id });

  const actions = [
    isThere && {
      label: t('chat.thread.profile'),
      icon: 'person-outline',
      onPress: openProfile,
    },
    onReport && {
      label: t('chat.thread.reportLatest'),
      subtitle: t('chat.thread.reportHint'),
      icon: 'flag-outline',
      onPress: onReport,
    },
    isThere && block,
  ];
  const Person = isThere ? Touchable : View;

  return (
    <>
      <Header
        right={
          actions.some(Boolean) && (
            <IconButton
              variant="header"
              icon="ellipsis-vertical"
              label={t('chat.thread.more')}
              onPress={() => setMenuOpen(true)}
            />
          )
        }
      >
        <Person
          style={styles.person}
          {...(isThere && {
            accessibilityHint: t('chat.thread.openProfile'),
            onPress: openProfile,
          })}
        >
          <Avatar user={other} size={36} />
          <View style={styles.texts}>
            <Text variant="heading" {...ONE_LINE}>
              {name}
            </Text>
            {!listing && (
              <Text variant="small" {...ONE_LINE}>
                {t('chat.general')}
              </Text>
            )}
          </View>
        </Person>
      </Header>
      <ActionSheet
        visible={menuOpen}
        title={name}
        actions={actions}
        onClose={() => setMenuOpen(false)}
      />
    </>
  );
}
