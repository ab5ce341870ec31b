import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { UnderlineTabs } from '@/components/common/UnderlineTabs';
import { CourseCover } from '@/components/portal/CourseCover';

import { CourseFacts } from './CourseFacts';
import { CourseLoader } from './CourseLoader';
import { CourseMenu } from './CourseMenu';
import { MembersTab } from './MembersTab';
import { OutlineTab } from './OutlineTab';

const TABS = ['lessons', 'members'] as const;

export function CourseScreen(): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'detail' });
  const tab = useLocalSearchParams().tab === 'members' ? 'members' : 'lessons';
  return (
    <CourseLoader>
      {(course) => (
        <Screen>
          <StackHeader title={course.title} actions={<CourseMenu course={course} />}>
            <View className="flex-row items-center gap-3">
              <View className="w-24">
                <CourseCover course={course} aspectRatio={16 / 10} />
              </View>
              <View className="flex-1">
                <CourseFacts course={course} />
              </View>
            </View>
          </StackHeader>
          <UnderlineTabs
            tabs={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
            value={tab}
            onChange={(value) => router.setParams({ tab: value })}
          />
          {tab === 'lessons' ? <OutlineTab course={course} /> : <MembersTab course={course} />}
        </Screen>
      )}
    </CourseLoader>
  );
}
