import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FieldRow } from '../common/FieldRow';
import { Icon, type IconName } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { RADIUS, SPACING, useColors } from '../common/theme';
import type { EditorTabName } from '../navigation/routes';
import { TOUR_ICONS } from './tourIcons';

/** Fits the longest step, so that the sheet keeps its height from one step to the next. */
const MIN_STEP_HEIGHT = 140;

interface TourSheetProps {
  tab: EditorTabName;
  onClose: () => void;
}

/** The numbered tour of one editor tab, a step at a time, with the tab in sight above it. */
export function TourSheet({ tab, onClose }: TourSheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [stepIndex, setStepIndex] = useState(0);
  const icons: Record<string, IconName> = TOUR_ICONS[tab];
  const steps = Object.entries<{ title: string; text: string }>(
    t(`tour.steps.${tab}`, { returnObjects: true }),
  );
  const [stepKey, { title, text }] = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;
  return (
    <Sheet
      title={t('tour.title', { tab: t(`editor.tabs.${tab}`).replace('\n', ' ') })}
      onClose={onClose}
    >
      <View aria-hidden style={styles.progress}>
        {steps.map(([key], index) => (
          <View
            key={key}
            style={[
              styles.progressBar,
              { backgroundColor: index <= stepIndex ? colors.primary : colors.border },
            ]}
          />
        ))}
      </View>
      <View accessible aria-live="polite" style={styles.step}>
        <View style={[styles.icon, { backgroundColor: colors.primarySoft }]}>
          <Icon name={icons[stepKey]} color="primary" size={28} />
        </View>
        <View style={styles.text}>
          <AppText variant="label" color="textSecondary">
            {t('tour.step', { number: stepIndex + 1, total: steps.length })}
          </AppText>
          <AppText variant="heading">{title}</AppText>
          <AppText color="textSecondary">{text}</AppText>
        </View>
      </View>
      <FieldRow>
        <Button
          variant="secondary"
          label={t('tour.previous')}
          isDisabled={stepIndex === 0}
          onPress={() => setStepIndex(stepIndex - 1)}
        />
        <Button
          label={t(isLastStep ? 'common.done' : 'tour.next')}
          onPress={isLastStep ? onClose : () => setStepIndex(stepIndex + 1)}
        />
      </FieldRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: SPACING.xs },
  progressBar: { flex: 1, height: SPACING.xs, borderRadius: RADIUS.sm },
  step: {
    minHeight: MIN_STEP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
  },
  icon: { padding: SPACING.sm, borderRadius: RADIUS.md },
  text: { flex: 1, gap: SPACING.xs },
});
