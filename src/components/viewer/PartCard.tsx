import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describePart } from '../../api/mesh/describePart';
import type { DeckPart } from '../../api/mesh/mesh';
import type { CheckCode } from '../../api/model/checks/check';
import { useDeckModel } from '../../hooks/useDeckModel';
import { useProject } from '../../hooks/useProject';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { RADIUS, SPACING, useColors } from '../common/theme';

interface PartCardProps {
  part: DeckPart;
  failedCodes: readonly CheckCode[];
  onClose: () => void;
}

export function PartCard({ part, failedCodes, onClose }: PartCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { mark, title, details } = describePart(
    part,
    useDeckModel(),
    t,
    useProject().project.units,
  );
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      {mark !== null && (
        <AppText
          variant="bodyStrong"
          color="accent"
          style={[styles.mark, { backgroundColor: colors.accentSoft }]}
        >
          {mark}
        </AppText>
      )}
      <View accessible aria-live="polite" style={styles.description}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {details.join(' · ')}
        </AppText>
        {failedCodes.map((code) => (
          <AppText key={code} variant="label" color="fail">
            {t('viewer.failedCheck', { title: t(`checks.${code}.title`) })}
          </AppText>
        ))}
      </View>
      <IconButton icon="close" color="textSecondary" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  mark: {
    marginRight: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
  },
  description: { flex: 1, paddingVertical: SPACING.xs },
});
