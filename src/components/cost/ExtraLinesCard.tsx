import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExtraLine } from '../../api/pricing/extraLine';
import { MAX_EXTRA_LINE_COUNT } from '../../api/pricing/limits';
import { removeExtraLine, saveExtraLine } from '../../api/project/edits/extraLineEdits';
import { createLocalId } from '../../api/project/localId';
import { formatMoney } from '../../api/units/formatMoney';
import { useProject } from '../../hooks/useProject';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ROW_STYLE, RowLabel } from '../common/RowLabel';
import { SPACING } from '../common/theme';
import { Touchable } from '../common/Touchable';
import { ExtraLineDialog } from './ExtraLineDialog';

export const ExtraLinesCard = memo(function ExtraLinesCard(): ReactElement {
  const { t } = useTranslation();
  const { project, editProject } = useProject();
  const { extraLines } = project;
  const { currency } = project.priceList;
  // The id of an existing line, or the unused id of the line being added.
  const [editedId, setEditedId] = useState<string | null>(null);
  const unusedId = createLocalId(
    'extra',
    extraLines.map(({ id }) => id),
  );

  function saveLine(line: ExtraLine): void {
    editProject(saveExtraLine(line));
    setEditedId(null);
  }

  return (
    <Card title={t('cost.extras.title')}>
      {extraLines.length === 0 && <AppText color="textSecondary">{t('cost.extras.empty')}</AppText>}
      {extraLines.map(({ id, label, amountCents }) => (
        <View key={id} style={styles.line}>
          <Touchable
            accessibilityHint={t('cost.extras.edit')}
            onPress={() => setEditedId(id)}
            style={[ROW_STYLE, styles.editTarget]}
          >
            <RowLabel label={label} />
            <AppText variant="bodyStrong" color="primary">
              {formatMoney(amountCents, currency)}
            </AppText>
          </Touchable>
          <IconButton
            icon="trash-can-outline"
            color="textSecondary"
            label={t('cost.extras.remove', { label })}
            onPress={() => editProject(removeExtraLine(id))}
          />
        </View>
      ))}
      {extraLines.length < MAX_EXTRA_LINE_COUNT ? (
        <Button
          variant="secondary"
          icon="plus"
          label={t('cost.extras.add')}
          onPress={() => setEditedId(unusedId)}
        />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {t('cost.extras.limit', { maxCount: MAX_EXTRA_LINE_COUNT })}
        </AppText>
      )}
      {editedId !== null && (
        <ExtraLineDialog
          line={extraLines.find(({ id }) => id === editedId)}
          currency={currency}
          onSave={(fields) => saveLine({ id: editedId, ...fields })}
          onCancel={() => setEditedId(null)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  editTarget: { flex: 1 },
});
