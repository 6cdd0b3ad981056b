import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { withEntries } from '../../rules/draftTitle';
import { draftProblems, hasContent } from '../../rules/draftValues';
import { i18n } from '../config/i18n';
import { draftById, setDraftEntry } from '../context/drafts';
import { discardDraft, saveDraft } from '../service/drafts';
import { asFormErrors } from '../utils/forms';

const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);

function resolver(values) {
  const errors = asFormErrors(draftProblems(values, i18n.t, Date.now));
  return { values: Object.keys(errors).length > 0 ? {} : values, errors };
}

/**
 * The form of one draft, which is saved at every change. `start` holds the values
 * that it begins with when no draft is stored.
 */
export function useDraftForm({ id, listingId, start }) {
  const [defaultValues] = useState(() => draftById(id)?.values ?? start);
  const form = useForm({ defaultValues, resolver, shouldFocusError: false });
  const values = form.watch();
  const { errors, submitCount } = form.formState;
  // The form changes its own object in place, and the store must not see that.
  const snapshot = () => JSON.parse(JSON.stringify(form.getValues()));

  useEffect(() => {
    setDraftEntry('forms', id, 'editing');
    return () => setDraftEntry('forms', id, undefined);
  }, [id]);

  const save = state => saveDraft({ id, listingId, values: snapshot(), state });

  function apply(next) {
    const before = snapshot();
    const changed = Object.keys(next).filter(
      name => !same(next[name], before[name]),
    );
    if (changed.length === 0) {
      return;
    }
    changed.forEach(name => form.setValue(name, next[name]));
    if (submitCount > 0) {
      form.trigger();
    }
    const now = snapshot();
    if (listingId ? same(now, start) : !hasContent(now)) {
      discardDraft(id);
    } else {
      save();
    }
  }

  return {
    values,
    problems: Object.fromEntries(
      Object.entries(errors).map(([name, error]) => [name, error.message]),
    ),
    submitCount,
    whenValid: action => form.handleSubmit(() => action())(),
    save,
    /** Takes the poster's entries. After a wait, pass a function of the values as they are by then. */
    change(update) {
      const before = snapshot();
      const entries = typeof update === 'function' ? update(before) : update;
      apply(withEntries(before, entries));
    },
  };
}
