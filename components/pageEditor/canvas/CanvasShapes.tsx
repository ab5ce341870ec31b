import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import type { SurfaceColors } from '@/services/api/generated';

import { useBlockAppearance } from './canvasContexts';
import { CanvasText } from './CanvasText';

const MAX_INPUT_RADIUS = 14;

export function useCardStyle(padding = 20): ViewStyle {
  const { colors, cardRadius } = useBlockAppearance();
  return {
    padding,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: cardRadius,
    backgroundColor: colors.card,
  };
}

interface CanvasIconProps {
  name: IconName;
  size?: number;
  color?: keyof SurfaceColors;
}

export function CanvasIcon({ name, size = 18, color = 'accent' }: CanvasIconProps): ReactNode {
  return <Ionicons name={name} size={size} color={useBlockAppearance().colors[color]} />;
}

/** A filled circle around an icon or a character. */
export function CanvasMarker({
  size,
  icon,
  text,
}: {
  size: number;
  icon?: IconName;
  text?: string;
}): ReactNode {
  const { colors } = useBlockAppearance();
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors.accent }}
    >
      {icon ? (
        <CanvasIcon name={icon} size={Math.max(16, size * 0.45)} color="onAccent" />
      ) : (
        <CanvasText font="strong" color="onAccent">
          {text}
        </CanvasText>
      )}
    </View>
  );
}

export function CanvasButton({
  label,
  isOutlined = false,
}: {
  label: string;
  isOutlined?: boolean;
}): ReactNode {
  const { colors, buttonRadius } = useBlockAppearance();
  return (
    <View
      className="min-h-[53px] w-full justify-center border-2 px-7 py-2"
      style={{
        borderRadius: buttonRadius,
        borderColor: colors.accent,
        backgroundColor: isOutlined ? undefined : colors.accent,
      }}
    >
      <CanvasText font="strong" color={isOutlined ? 'accent' : 'onAccent'} align="center">
        {label}
      </CanvasText>
    </View>
  );
}

export function CanvasInput({ label, height = 50 }: { label: string; height?: number }): ReactNode {
  const { colors, buttonRadius } = useBlockAppearance();
  return (
    <View className="gap-1.5">
      <CanvasText font="strong" size={14} align="left">
        {label}
      </CanvasText>
      <View
        className="border"
        style={{
          height,
          borderColor: `${colors.muted}80`,
          borderRadius: Math.min(buttonRadius, MAX_INPUT_RADIUS),
          backgroundColor: colors.card,
        }}
      />
    </View>
  );
}

/** Takes the place of a block that needs a choice before it can be drawn. */
export function CanvasPrompt({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const { colors } = useBlockAppearance();
  return (
    <View
      className="w-full items-center gap-2"
      style={[useCardStyle(32), { borderStyle: 'dashed', borderColor: colors.muted }]}
    >
      <CanvasIcon name={icon} size={28} />
      <CanvasText color="muted" align="center">
        {text}
      </CanvasText>
    </View>
  );
}
