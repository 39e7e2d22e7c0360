import type { ColorName } from '../../theme';
import { Column, IconCircle, Text, type IconName } from '../ui';

interface FormIntroProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
}

/** Says what a short account form is for. */
export function FormIntro({ icon, iconColor, title, message }: FormIntroProps) {
  return (
    <Column align="center" gap="sm" padding="sm">
      <IconCircle name={icon} color={iconColor} size={64} />
      <Text variant="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </Column>
  );
}
