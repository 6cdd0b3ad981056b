import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenConversation } from '../../hooks/useConversations';
import { useLiveChat } from '../../hooks/useLiveChat';
import { Avatar, IconButton, Text, Touchable } from '../shared';
import { nameOf, previewOf } from './labels';
import useStyles from './LiveConnection.styles';

const SHOWN_FOR_MS = 5000;

function IncomingBanner({ conversation, dismiss }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const open = useOpenConversation();
  const name = nameOf(t, conversation.other);
  const text = previewOf(t, conversation);
  const label = t('chat.banner.spoken', { name, text });
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
    const timer = setTimeout(dismiss, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [conversation, label, dismiss]);

  return (
    <View role="status" style={[styles.banner, { marginTop: top }]}>
      <Touchable
        testID="incoming-message"
        onPress={() => {
          dismiss();
          open(conversation);
        }}
        style={styles.message}
      >
        <Avatar user={conversation.other} size={40} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {text}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        color="muted"
        label={t('chat.banner.dismiss')}
        onPress={dismiss}
      />
    </View>
  );
}

/** Keeps chat live, and shows a banner for a message that arrives out of sight. */
export default function LiveConnection() {
  const { conversation, dismiss } = useLiveChat();
  return (
    conversation && (
      <IncomingBanner conversation={conversation} dismiss={dismiss} />
    )
  );
}
