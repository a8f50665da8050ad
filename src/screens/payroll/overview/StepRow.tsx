import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../../components/buttons/Button';
import { IconBadge } from '../../../components/lists/IconBadge';
import { ListRow } from '../../../components/lists/ListRow';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Tone } from '../../../themes/colors';
import { spacing } from '../../../themes/tokens';

export interface StepRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function StepRow({ icon, tone, title, subtitle, action }: StepRowProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <ListRow
      leading={<IconBadge icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
      trailing={
        action && (
          <Button
            {...action}
            variant="plain"
            isCompact
            isDisabled={!isOnline}
            style={styles.action}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the row's padding, so that the label aligns with its edge.
  action: { margin: -spacing.sm, paddingHorizontal: spacing.sm },
});
