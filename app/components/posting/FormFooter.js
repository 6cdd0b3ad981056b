import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '../shared';
import useStyles from './PostForm.styles';
import { useSendingText } from './useSendingText';

export default function FormFooter({
  draft,
  isEdit,
  isPublishing,
  awaitsPhotos,
  problemCount,
  onPublish,
  onSaveDraft,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendingText = useSendingText(draft);
  return (
    <>
      {isPublishing && (
        <Text aria-live="polite" variant="caption" center>
          {sendingText}
        </Text>
      )}
      {!isPublishing && problemCount > 0 && (
        <Text variant="caption" color="danger" center>
          {t('post.form.problems', { count: problemCount })}
        </Text>
      )}
      <View style={styles.actions}>
        {isPublishing ? (
          <Button
            variant="secondary"
            title={t('post.form.background')}
            onPress={() => navigation.goBack()}
            style={styles.action}
          />
        ) : (
          !isEdit && (
            <Button
              variant="secondary"
              title={t('post.form.saveDraft')}
              disabled={awaitsPhotos}
              onPress={onSaveDraft}
              style={styles.action}
            />
          )
        )}
        <Button
          title={t(isEdit ? 'post.form.saveChanges' : 'post.form.publish')}
          loading={isPublishing || awaitsPhotos}
          onPress={onPublish}
          style={styles.mainAction}
        />
      </View>
    </>
  );
}
