import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TEXT_LENGTH } from '../../../rules/limits';
import { ratingSchema } from '../../../rules/schemas/people';
import { useRate } from '../../hooks/useRatings';
import { useToast } from '../../hooks/useToast';
import { schemaResolver, showRefusal } from '../../utils/forms';
import { Banner, BottomSheet, Button, Field, FormTextField } from '../shared';
import { StarPicker } from './Stars';

/** Asks for the rating of one deal. What was typed stays when the sheet closes. */
export default function RateDeal({ deal, withTitle }) {
  const { t } = useTranslation();
  const toast = useToast();
  const rate = useRate(deal.listingId);
  const [isOpen, setOpen] = useState(false);
  const form = useForm({
    defaultValues: { stars: null, note: '' },
    resolver: schemaResolver(ratingSchema),
  });
  const stars = useController({ control: form.control, name: 'stars' });
  const failure = form.formState.errors.root?.message;
  const name = deal.person.displayName;

  const submit = form.handleSubmit(rating =>
    rate.mutate(rating, {
      onSuccess() {
        setOpen(false);
        toast.success(t('people.rating.thanks'));
      },
      onError: error => showRefusal(form, error),
    }),
  );

  return (
    <>
      {!rate.isSuccess && (
        <Banner
          icon="star"
          title={t('people.rating.prompt', { name })}
          text={withTitle && deal.title}
          action={{
            title: t('people.rating.rate'),
            onPress: () => setOpen(true),
          }}
        />
      )}
      <BottomSheet
        visible={isOpen}
        title={t('people.rating.title', { name })}
        onClose={() => setOpen(false)}
        footer={
          <>
            {failure && <Banner tone="danger" text={failure} />}
            <Button
              title={t('people.rating.send')}
              loading={rate.isPending}
              onPress={submit}
            />
          </>
        }
      >
        <Field
          label={t('people.rating.label')}
          error={stars.fieldState.error?.message}
        >
          <StarPicker
            label={t('people.rating.label')}
            value={stars.field.value}
            onChange={stars.field.onChange}
          />
        </Field>
        <FormTextField
          control={form.control}
          name="note"
          label={t('people.rating.note')}
          hint={t('people.rating.noteHint')}
          maxLength={TEXT_LENGTH.note.max}
          multiline
        />
      </BottomSheet>
    </>
  );
}
