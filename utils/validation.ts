import { t } from 'i18next';
import { string, type StringSchema } from 'yup';

export function buildEmailSchema(): StringSchema<string> {
  const message = t('errors.invalid_email');
  return string().trim().required(message).email(message);
}
