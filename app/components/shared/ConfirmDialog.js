import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { afterModalCloses } from '../../utils/afterModalCloses';
import Button from './Button';
import useStyles from './ConfirmDialog.styles';
import Overlay from './Overlay';
import Text from './Text';

const ConfirmContext = createContext(null);

/** Gives `confirm({title, message, confirmLabel, cancelLabel, danger})`, a promise of yes or no. */
export const useConfirm = () => useContext(ConfirmContext);

export function ConfirmProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const confirm = useCallback(
    asked => new Promise(resolve => setQuestion({ ...asked, resolve })),
    [],
  );
  const answer = agreed => {
    setQuestion(null);
    afterModalCloses(() => question.resolve(agreed));
  };
  return (
    <ConfirmContext.Provider value={confirm}>
      {children}
      {question && <ConfirmDialog {...question} onAnswer={answer} />}
    </ConfirmContext.Provider>
  );
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  onAnswer,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay visible transparent label={title} onClose={() => onAnswer(false)}>
      <View style={styles.backdrop}>
        <ScrollView
          testID="confirm-dialog"
          style={[styles.dialog, { marginTop: top, marginBottom: bottom }]}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          {message && <Text color="muted">{message}</Text>}
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              title={cancelLabel ?? t('common.cancel')}
              onPress={() => onAnswer(false)}
              style={styles.button}
            />
            <Button
              variant={danger ? 'danger' : 'primary'}
              title={confirmLabel}
              onPress={() => onAnswer(true)}
              style={styles.button}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
