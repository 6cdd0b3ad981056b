import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { hasContent } from '../../../rules/draftValues';
import { LISTING_TYPES } from '../../../rules/schemas/listing';
import { useDraftStore } from '../../context/drafts';
import { useDraftForm } from '../../hooks/useDraftForm';
import { usePublishDraft } from '../../hooks/usePublishDraft';
import { useToast } from '../../hooks/useToast';
import { Card, Screen, Segmented } from '../shared';
import CategoryField from './CategoryField';
import ConditionField from './ConditionField';
import DetailFields from './DetailFields';
import FormFooter from './FormFooter';
import FormHeader from './FormHeader';
import FormNotices from './FormNotices';
import PhotoField from './PhotoField';
import PlaceFields from './PlaceFields';
import useStyles from './PostForm.styles';
import PriceFields from './PriceFields';
import TitleField from './TitleField';
import { useScrollToProblem } from './useScrollToProblem';

/** The one form for Sell and Wanted, new and edit. What a listing must have comes first. */
export default function PostForm({ id, listingId, start, isSimilar }) {
  const styles = useStyles();
  const [awaitsPhotos, setAwaitsPhotos] = useState(false);
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const draft = useDraftStore(({ drafts }) => drafts[id]);
  const form = useDraftForm({ id, listingId, start });
  const { values, change, save } = form;
  const { publish, isPublishing } = usePublishDraft({
    id,
    listingId,
    isSimilar,
    save,
  });
  const priceInput = useRef(null);
  const isEdit = Boolean(listingId);
  const { scrollRef, contentRef, anchor, show } = useScrollToProblem();

  const refusal = draft?.state === 'refused' ? draft.setback : null;
  const errors = { ...refusal?.fields, ...form.problems };
  const fields = { values, errors, change, anchor };

  const showProblems = useEffectEvent(() => {
    if (refusal || Object.keys(errors).length > 0) {
      show(Object.keys(errors));
    }
  });
  useEffect(() => showProblems(), [form.submitCount, refusal]);

  function submit() {
    Keyboard.dismiss();
    form.whenValid(publish);
  }

  async function saveAndLeave() {
    if (!hasContent(values)) {
      toast.info(t('post.toast.nothingToSave'));
    } else if (await save()) {
      toast.success(t('post.toast.draftSaved'));
      navigation.goBack();
    } else {
      toast.error(t('post.form.notStored'));
    }
  }

  function goOnToPrice() {
    if (values.price) {
      // It may be copied from another listing, and should be seen.
      Keyboard.dismiss();
      show(['price']);
    } else {
      priceInput.current.focus();
    }
  }

  return (
    <Screen
      scroll
      scrollRef={scrollRef}
      header={
        <FormHeader draft={draft} isEdit={isEdit} isPublishing={isPublishing} />
      }
      footer={
        <FormFooter
          draft={draft}
          isEdit={isEdit}
          isPublishing={isPublishing}
          awaitsPhotos={awaitsPhotos}
          problemCount={Object.keys(errors).length}
          onPublish={submit}
          onSaveDraft={saveAndLeave}
        />
      }
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, isPublishing && styles.locked]}
      >
        <FormNotices
          id={id}
          isEdit={isEdit}
          isSimilar={isSimilar}
          isPublishing={isPublishing}
        />
        <Segmented
          label={t('post.form.type')}
          value={values.type}
          onChange={type => change({ type })}
          options={LISTING_TYPES.map(value => ({
            value,
            label: t(`gear.type.${value}`),
          }))}
        />
        <PhotoField draftId={id} onPicking={setAwaitsPhotos} {...fields} />
        <Card style={styles.section}>
          <TitleField {...fields} onDone={goOnToPrice} />
          <CategoryField {...fields} />
        </Card>
        <Card style={styles.section}>
          <PriceFields {...fields} inputRef={priceInput} />
          <ConditionField {...fields} />
        </Card>
        <PlaceFields {...fields} />
        <DetailFields {...fields} />
      </View>
    </Screen>
  );
}
