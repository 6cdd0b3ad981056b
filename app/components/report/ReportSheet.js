import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reasonsFor, reportSchema } from '../../../rules/schemas/report';
import { useSendReport } from '../../hooks/useReport';
import { useToast } from '../../hooks/useToast';
import { schemaResolver, showRefusal } from '../../utils/forms';
import {
  Banner,
  BottomSheet,
  Button,
  Field,
  FormTextField,
  Icon,
  Row,
  RowGroup,
} from '../shared';

function Reasons({ control, targetType }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <Field label={t('report.question')} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={t('report.question')}>
        <RowGroup>
          {reasonsFor(targetType).map(reason => {
            const chosen = reason === field.value;
            return (
              <Row
                key={reason}
                role="radio"
                aria-checked={chosen}
                title={t(`report.reason.${reason}`)}
                onPress={() => field.onChange(reason)}
                right={
                  <Icon
                    name={chosen ? 'radio-button-on' : 'radio-button-off'}
                    color={chosen ? 'accent' : 'muted'}
                  />
                }
              />
            );
          })}
        </RowGroup>
      </View>
    </Field>
  );
}

function ReportForm({ target, visible, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const send = useSendReport(target);
  const form = useForm({
    defaultValues: { reason: null, note: '' },
    resolver: schemaResolver(reportSchema),
  });
  const failure = form.formState.errors.root?.message;

  const submit = form.handleSubmit(report =>
    send.mutate(report, {
      onSuccess() {
        form.reset();
        onClose();
        toast.success(t('report.sent'));
      },
      onError: error => showRefusal(form, error),
    }),
  );

  return (
    <BottomSheet
      visible={visible}
      title={t(`report.title.${target.type}`)}
      onClose={onClose}
      footer={
        <>
          {failure && <Banner tone="danger" text={failure} />}
          <Button
            title={t('report.send')}
            loading={send.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Reasons control={form.control} targetType={target.type} />
      <FormTextField
        control={form.control}
        name="note"
        label={t('report.note')}
        hint={t('report.noteHint')}
        multiline
      />
    </BottomSheet>
  );
}

/** Reports `target`, a `{type, id}`. What was typed stays until the target changes. */
export default function ReportSheet({ target, visible = true, onClose }) {
  return target ? (
    <ReportForm
      key={`${target.type} ${target.id}`}
      target={target}
      visible={visible}
      onClose={onClose}
    />
  ) : null;
}
