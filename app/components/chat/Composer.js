import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { fieldProblems } from '../../../rules/problems';
import { messageText } from '../../../rules/schemas/chat';
import { MAX_FONT_SCALE } from '../../constants/theme';
import { useTheme } from '../../context/theme';
import { tap } from '../../device/haptics';
import { useOutbox } from '../../hooks/useOutbox';
import { useTypedText } from '../../hooks/useTypedText';
import { afterModalCloses } from '../../utils/afterModalCloses';
import { ActionSheet, Banner, Chip, IconButton } from '../shared';
import { usePhotoPicker } from '../shared/usePhotoPicker';
import useStyles from './Composer.styles';
import PhotoPreview from './PhotoPreview';

// Only a real keyboard reports Shift, so a phone's return key still breaks the line.
const isSendKey = ({ key, shiftKey, isComposing }) =>
  key === 'Enter' && shiftKey === false && !isComposing;

/** `opener` is the type of a listing that has not been asked about yet. */
export default function Composer({ userId, conversation, opener, onSent }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { t } = useTranslation();
  const outbox = useOutbox();
  const [typed, setTyped] = useTypedText(userId, conversation);
  const [problem, setProblem] = useState(null);
  const [choosing, setChoosing] = useState(false);
  const [photo, setPhoto] = useState(null);
  // The chip stays until its message is stored, which is time for a second tap.
  const hasOpened = useRef(false);
  const picker = usePhotoPicker({
    onPicked: ([picked]) => afterModalCloses(() => setPhoto(picked)),
  });

  function clearProblems() {
    setProblem(null);
    picker.dismissProblem();
  }

  async function send(content) {
    clearProblems();
    try {
      await outbox.send(conversation, content);
    } catch {
      setProblem(t('chat.compose.notSaved'));
      return false;
    }
    tap();
    onSent();
    return true;
  }

  async function sendOpener() {
    if (!hasOpened.current) {
      hasOpened.current = true;
      await send({ text: t(`chat.opener.${opener}`) });
      hasOpened.current = false;
    }
  }

  async function sendTyped() {
    const { data: text, error } = messageText.safeParse(typed);
    if (error) {
      setProblem(fieldProblems(error, t).body);
    } else if (text) {
      setTyped('');
      if (!(await send({ text }))) {
        setTyped(typed);
      }
    }
  }

  return (
    <>
      {problem && <Banner tone="danger" text={problem} />}
      {picker.problem}
      {opener && !typed && (
        <View style={styles.openers}>
          <Chip
            icon="flash-outline"
            label={t(`chat.opener.${opener}`)}
            onPress={sendOpener}
          />
        </View>
      )}
      <View style={styles.bar}>
        <IconButton
          icon="camera-outline"
          size={26}
          color="accent"
          label={t('chat.compose.addPhoto')}
          onPress={() => setChoosing(true)}
        />
        <TextInput
          multiline
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          aria-label={t('chat.compose.label')}
          placeholder={t('chat.compose.label')}
          placeholderTextColor={colors.muted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          value={typed}
          onChangeText={text => {
            clearProblems();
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
      <ActionSheet
        visible={choosing}
        title={t('chat.compose.addPhoto')}
        actions={picker.actions}
        onClose={() => setChoosing(false)}
      />
      {photo && (
        <PhotoPreview
          photo={photo}
          onSend={() => send({ photo })}
          onClose={() => setPhoto(null)}
        />
      )}
    </>
  );
}
