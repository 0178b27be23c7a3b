import { useState } from 'react';
import { fieldMessages } from '#rules/fields.js';
import { toastProblem } from '@utils/toasts';
import { useTask } from './useTask';

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/**
 * A form's values and errors. `submit` checks them against `schema` and hands the result to `save`. A
 * problem with a field, found here or by the server, shows beside it; any other is a toast. Input is kept.
 */
export const useForm = ({ initial, schema, save }) => {
  const [values, setValues] = useState(initial);
  const [saved, setSaved] = useState(values);
  const [errors, setErrors] = useState({});
  const [hasSaved, setHasSaved] = useState(false);
  const isDirty = !isSame(values, saved);

  // Fresher data from the server replaces the cached values, but never what has been typed.
  const [followed, setFollowed] = useState(initial);
  if (!isSame(initial, followed)) {
    setFollowed(initial);
    setSaved(initial);
    if (!isDirty) setValues(initial);
  }

  const showProblem = (problem) => {
    const names = Object.keys(problem.fields ?? {});
    if (names.some((name) => name.split('.')[0] in values)) setErrors(problem.fields);
    else toastProblem(problem);
  };

  const [submit, isBusy] = useTask(async () => {
    const { data, error } = schema.safeParse(values);
    setErrors(error ? fieldMessages(error.issues) : {});
    if (error) return;
    await save(data);
    setSaved(values);
    setHasSaved(true);
  }, showProblem);

  const setValue = (name, value) => {
    setValues((current) => ({ ...current, [name]: value }));
    setErrors((current) =>
      Object.fromEntries(Object.entries(current).filter(([path]) => path.split('.')[0] !== name)),
    );
  };

  return {
    values,
    errors,
    setValue,
    submit,
    isBusy,
    isDirty,
    hasSaved,
    field: (name) => ({
      value: values[name],
      error: errors[name],
      onChangeText: (text) => setValue(name, text),
    }),
  };
};
