import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DRAWING_VIEWS, type DrawingViewName } from '../../api/drawing/views';
import { SegmentedControl } from '../common/SegmentedControl';
import { SPACING, useColors } from '../common/theme';

interface ViewSwitcherProps {
  view: DrawingViewName;
  onChange: (view: DrawingViewName) => void;
}

export const ViewSwitcher = memo(function ViewSwitcher({
  view,
  onChange,
}: ViewSwitcherProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, { backgroundColor: useColors().surface }]}>
      <SegmentedControl
        label={t('plan.view')}
        isLabelHidden
        value={view}
        options={DRAWING_VIEWS.map((value) => ({ value, label: t(`plan.views.${value}`) }))}
        onChange={onChange}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm },
});
