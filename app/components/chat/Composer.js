import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { fieldProblems } from '../../../rules/problems';
import { messageText } from '../../../rules/schemas/chat';
import { useTheme } from '../../context/theme';
import { tap } from '../../device/haptics';
import {
  canOpenSystemSettings,
  openSystemSettings,
} from '../../device/systemSettings';
import { useOutbox, useTypedText } from '../../hooks/useOutbox';
import { Banner, Chip, IconButton } from '../shared';
import useStyles from './Composer.styles';
import PhotoButton from './PhotoButton';

// Only a real keyboard reports Shift, so a phone's return key still breaks the line.
const isSendKey = ({ key, shiftKey, isComposing }) =>
  key === 'Enter' && shiftKey === false && !isComposing;

/** `opener` is the type of a listing that has not been asked about yet. */
export default function Composer({ conversationId, opener, onSent }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { t } = useTranslation();
  const outbox = useOutbox();
  const [typed, setTyped] = useTypedText(conversationId);
  const [problem, setProblem] = useState(null);

  async function send(content) {
    setProblem(null);
    try {
      await outbox.send(conversationId, content);
    } catch {
      setProblem({ text: t('chat.compose.notSaved') });
      return false;
    }
    tap();
    onSent();
    return true;
  }

  async function sendTyped() {
    const { data: text, error } = messageText.safeParse(typed);
    if (error) {
      setProblem({ text: fieldProblems(error, t).body });
    } else if (text) {
      setTyped('');
      if (!(await send({ text }))) {
        setTyped(typed);
      }
    }
  }

  const showPhotoProblem = (code = 'unreadable') =>
    setProblem({
      text: t(`chat.photoProblem.${code}`),
      action: code === 'denied' &&
        canOpenSystemSettings && {
          title: t('chat.photoProblem.openSettings'),
          onPress: openSystemSettings,
        },
    });

  return (
    <>
      {problem && <Banner tone="danger" {...problem} />}
      {opener && (
        <View style={styles.openers}>
          <Chip
            icon="flash-outline"
            label={t(`chat.opener.${opener}`)}
            onPress={() => send({ text: t(`chat.opener.${opener}`) })}
          />
        </View>
      )}
      <View style={styles.bar}>
        <PhotoButton
          onSend={photo => send({ photo })}
          onProblem={showPhotoProblem}
        />
        <TextInput
          multiline
          aria-label={t('chat.compose.label')}
          placeholder={t('chat.compose.label')}
          placeholderTextColor={colors.muted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          value={typed}
          onChangeText={text => {
            setProblem(null);
            setTyped(text);
          }}
          onKeyPress={event => {
            if (isSendKey(event.nativeEvent)) {
              event.preventDefault();
              sendTyped();
            }
          }}
          style={styles.input}
        />
        <IconButton
          variant="filled"
          icon="send"
          size={19}
          label={t('chat.compose.send')}
          disabled={!typed.trim()}
          onPress={sendTyped}
        />
      </View>
    </>
  );
}
