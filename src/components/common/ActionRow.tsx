import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from './Icon';
import { PremiumBadge } from './PremiumBadge';
import { ROW_STYLE, RowLabel } from './RowLabel';
import { Touchable } from './Touchable';

interface ActionRowProps {
  icon: IconName;
  label: string;
  hint?: string;
  onPress: () => void;
  isDestructive?: boolean;
  /** Marks a Premium action; pass `isLocked` from `usePremiumGate`. */
  isLocked?: boolean;
}

/** A menu item, in a card or a sheet. */
export function ActionRow({
  icon,
  label,
  hint,
  onPress,
  isDestructive,
  isLocked,
}: ActionRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={isLocked ? t('common.lockedAction', { label }) : label}
      accessibilityHint={hint}
      onPress={onPress}
      style={ROW_STYLE}
    >
      <Icon name={icon} color={isDestructive ? 'fail' : 'primary'} />
      <RowLabel label={label} hint={hint} color={isDestructive ? 'fail' : 'text'} />
      {isLocked ? <PremiumBadge /> : <Icon name="chevron-right" color="textSecondary" size={20} />}
    </Touchable>
  );
}
