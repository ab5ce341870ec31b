import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import type { FieldBinding } from '@/hooks/useForm';
import type { Role } from '@/services/api/generated';

const ROLES: Role[] = ['team', 'owner'];

export function RoleChoices({ value, onChange }: FieldBinding<Role>): ReactNode {
  const { t } = useTranslation(['team', 'auth']);
  return (
    <View role="radiogroup" aria-label={t('role')}>
      <RowGroup>
        {ROLES.map((role) => (
          <ChoiceRow
            key={role}
            title={t(`auth:roles.${role}`)}
            subtitle={t(`roles.${role}.description`)}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
