import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { PortalCourseSummary } from '@/services/api/generated';
import { getAvatarTone } from '@/utils/avatars';
import { COLORS_BY_SCHEME } from '@/utils/theme';

interface CourseCoverProps {
  course: Pick<PortalCourseSummary, 'title' | 'coverUrl'>;
  aspectRatio?: number;
}

/** The uploaded cover, or hills in a tone that follows from the title. */
export function CourseCover({ course, aspectRatio = 3 }: CourseCoverProps): ReactNode {
  // Like an uploaded cover, the picture is the same in dark mode and on the header.
  const colors = COLORS_BY_SCHEME.light;
  const tone = getAvatarTone(course.title);
  return (
    <View
      aria-hidden
      className="w-full overflow-hidden rounded-input"
      style={{ aspectRatio, backgroundColor: colors[`${tone}-tint`] }}
    >
      {course.coverUrl ? (
        <Image
          source={course.coverUrl}
          accessibilityLabel=""
          recyclingKey={course.coverUrl}
          style={{ flex: 1 }}
        />
      ) : (
        <Svg width="100%" height="100%" viewBox="0 0 300 100" preserveAspectRatio="xMidYMid slice">
          <Circle cx={196} cy={30} r={20} fill={colors[tone]} opacity={0.2} />
          <Path d="M0 68Q56 22 122 62T300 54V100H0z" fill={colors[tone]} opacity={0.3} />
          <Path d="M0 96Q104 58 188 82Q250 99 300 84V100H0z" fill={colors[tone]} opacity={0.7} />
        </Svg>
      )}
    </View>
  );
}
