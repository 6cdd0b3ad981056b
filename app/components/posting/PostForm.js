import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { hasContent } from '../../../rules/draftValues';
import { LISTING_TYPES } from '../../../rules/schemas/listing';
import { useDraftStore } from '../../context/drafts';
import { useDraftForm } from '../../hooks/useDraftForm';
import { usePublishDraft } from '../../hooks/usePublishDraft';
import { useToast } from '../../hooks/useToast';
import {
  Card,
  Header,
  IconButton,
  OfflineBanner,
  Screen,
  Segmented,
  TextField,
} from '../shared';
import DetailFields from './DetailFields';
import FormFooter from './FormFooter';
import FormNotices from './FormNotices';
import GearFields from './GearFields';
import PhotoField from './PhotoField';
import PlaceFields from './PlaceFields';
import useStyles from './PostForm.styles';
import PriceFields from './PriceFields';
import { useDiscardDraft } from './useDiscardDraft';
import { useScrollToProblem } from './useScrollToProblem';

/** The one form for Sell and Wanted, new and edit. */
export default function PostForm({ id, listingId, start, isSimilar }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const draft = useDraftStore(({ drafts }) => drafts[id]);
  const form = useDraftForm({ id, listingId, start });
  const { values, change, save } = form;
  const { publish, isPublishing } = usePublishDraft({ id, listingId, save });
  const discard = useDiscardDraft();
  const { scrollRef, contentRef, anchor, show } = useScrollToProblem();

  const refusal = draft?.state === 'refused' ? draft.setback : null;
  const errors = { ...refusal?.fields, ...form.problems };
  const fields = { values, errors, change, anchor };

  const showProblems = useEffectEvent(() => {
    if (refusal || Object.keys(errors).length > 0) {
      show(errors);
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

  async function discardAndLeave() {
    if (await discard(draft)) {
      navigation.goBack();
    }
  }

  const header = (
    <>
      <Header
        close
        title={t(listingId ? 'post.form.editTitle' : 'post.form.title')}
        onBack={() => {
          if (draft?.state === 'editing') {
            toast.info(t('post.toast.draftSaved'));
          }
          navigation.goBack();
        }}
        right={
          draft &&
          !isPublishing && (
            <IconButton
              variant="header"
              icon="trash-outline"
              label={t(listingId ? 'post.draft.dropEdit' : 'post.draft.drop')}
              onPress={discardAndLeave}
            />
          )
        }
      />
      <OfflineBanner text={t('post.form.offline')} />
    </>
  );

  return (
    <Screen
      scroll
      scrollRef={scrollRef}
      header={header}
      footer={
        <FormFooter
          draft={draft}
          isEdit={Boolean(listingId)}
          isPublishing={isPublishing}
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
          isEdit={Boolean(listingId)}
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
        <PhotoField draftId={id} {...fields} />
        <GearFields {...fields} />
        <DetailFields {...fields} />
        <PriceFields {...fields} />
        <View {...anchor('description')}>
          <Card>
            <TextField
              multiline
              label={t('post.form.description')}
              placeholder={t(`post.form.descriptionExample.${values.type}`)}
              value={values.description}
              error={errors.description}
              onChangeText={description => change({ description })}
            />
          </Card>
        </View>
        <PlaceFields {...fields} />
      </View>
    </Screen>
  );
}
