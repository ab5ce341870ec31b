import { useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '@/components/account/AccountSection';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Card, RowGroup } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Header';
import { IconTile, SMALL_TILE_SIZE } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { type ThemePreference, useAppearance } from '@/context/ThemeContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { getCurrentUserOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { useSettingsSections } from './useSettingsSections';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'auth']);
  const workspace = useWorkspace();
  const sections = useSettingsSections();
  const { preference, setPreference } = useAppearance();
  const { data: user } = useQuery(getCurrentUserOptions());

  return (
    <Screen>
      <StackHeader
        title={t('title')}
        subtitle={`${workspace.name} · ${t(`auth:roles.${workspace.role}`)}`}
      />
      <ScreenScroll>
        <Card>
          <Row
            title={user?.displayName || t('profile.title')}
            subtitle={user?.email}
            leading={<Avatar name={user?.displayName ?? ''} size={48} />}
            onPress={() => router.push('/settings/profile')}
          />
        </Card>
        {sections.map((section) => (
          <Section key={section.name} title={t(`sections.${section.name}`)}>
            <RowGroup>
              {section.rows.map(({ name, href, icon, tone }) => (
                <Row
                  key={name}
                  title={t(`rows.${name}.title`)}
                  subtitle={t(`rows.${name}.subtitle`)}
                  leading={<IconTile icon={icon} tone={tone} size={SMALL_TILE_SIZE} />}
                  onPress={() => router.push(href)}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
        <Section title={t('sections.appearance')}>
          <SegmentedControl
            label={t('sections.appearance')}
            options={THEME_PREFERENCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
            value={preference}
            onChange={setPreference}
          />
        </Section>
        <AccountSection />
        <AppText variant="caption" className="pt-3 text-center">
          {t('version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScreenScroll>
    </Screen>
  );
}
