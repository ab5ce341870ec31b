import { isAxiosError } from 'axios';
import { type FormikConfig, type FormikValues, getIn, useFormik } from 'formik';
import { useState } from 'react';

import { getFieldErrors } from '@/services/api/errors';

/** The props that connect a control in components/form to a value. */
export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  /** A new object each time a submit finds this to be the first invalid field. */
  scrollRequest?: object;
}

interface FormOptions<Values> extends Pick<FormikConfig<Values>, 'validate' | 'validationSchema'> {
  /** List the keys in the order of the fields on screen. */
  initialValues: Values;
  /** A rejection with an API error shows its `fields` under the fields of the same name. */
  onSubmit: (values: Values) => Promise<unknown> | void;
}

export type Form<Values extends FormikValues> = ReturnType<typeof useFormik<Values>> & {
  bindField: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
};

export function useForm<Values extends FormikValues>({
  onSubmit,
  ...options
}: FormOptions<Values>): Form<Values> {
  const [scrollRequest, setScrollRequest] = useState<{ fieldName?: string }>({});

  function scrollToFirstError(errors: object): void {
    const invalidNames = Object.keys(errors).map((path) => path.split('.')[0]);
    setScrollRequest({
      fieldName: Object.keys(options.initialValues).find((name) => invalidNames.includes(name)),
    });
  }

  const formik = useFormik<Values>({
    ...options,
    onSubmit: async (values, helpers) => {
      try {
        await onSubmit(values);
        helpers.resetForm({ values });
      } catch (error) {
        if (!isAxiosError(error)) throw error;
        const fieldErrors = getFieldErrors(error);
        Object.entries(fieldErrors).forEach(([path, message]) =>
          helpers.setFieldError(path, message),
        );
        scrollToFirstError(fieldErrors);
      }
    },
  });

  return {
    ...formik,
    submitForm: async () => {
      if (formik.isSubmitting) return;
      void formik.validateForm().then(scrollToFirstError);
      await formik.submitForm();
    },
    bindField: (name) => {
      const error: unknown = getIn(formik.errors, name);
      return {
        value: formik.values[name],
        onChange: (value) => void formik.setFieldValue(name, value),
        error: formik.submitCount > 0 && typeof error === 'string' ? error : undefined,
        scrollRequest: scrollRequest.fieldName === name ? scrollRequest : undefined,
      };
    },
  };
}
