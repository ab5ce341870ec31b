import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Header';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/context/ThemeContext';
import type { AutomationCreate } from '@/services/api/generated';
import { createAutomationMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { createId } from '@/utils/ids';

import { PRESET_NAMES, buildPreset } from './presets';
import { StepStrip } from './StepStrip';
import { TRIGGER_STYLES, createTrigger } from './triggerTypes';

export function NewAutomationScreen(): ReactNode {
  const { t } = useTranslation('automations');
  const colors = useColors();
  const [id] = useState(createId);
  const creation = useMutation({
    ...createAutomationMutation(),
    onSuccess: () => router.replace(`/automations/${id}`),
  });
  const pendingName = creation.isPending ? creation.variables.body.name : null;
  const blank = { name: t('new.blankName'), trigger: createTrigger('form_submitted'), steps: [] };

  function createAutomation(body: AutomationCreate): void {
    if (!creation.isPending) creation.mutate({ body: { id, ...body } });
  }

  return (
    <Screen>
      <StackHeader
        title={t('new.title')}
        subtitle={t('new.subtitle')}
        actions={
          <Button
            label={t('new.blank')}
            variant="secondary"
            isLoading={pendingName === blank.name}
            onPress={() => createAutomation(blank)}
          />
        }
      />
      <ScreenScroll>
        {PRESET_NAMES.map((name) => {
          const preset = buildPreset(name);
          return (
            <Card key={name}>
              <Touchable onPress={() => createAutomation(preset)}>
                <Row
                  title={preset.name}
                  subtitle={t(`presets.${name}.description`)}
                  leading={<IconTile {...TRIGGER_STYLES[preset.trigger.type]} />}
                  trailing={
                    pendingName === preset.name ? (
                      <ActivityIndicator aria-hidden color={colors.blue} />
                    ) : (
                      <Icon name="chevron-forward" size={18} color="muted" />
                    )
                  }
                />
                <StepStrip steps={preset.steps} />
              </Touchable>
            </Card>
          );
        })}
      </ScreenScroll>
    </Screen>
  );
}
