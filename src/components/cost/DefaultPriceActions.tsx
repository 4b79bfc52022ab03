import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updatePriceList } from '../../api/pricing/itemPrices';
import { useDefaultPrices, useProjectPrices } from '../../hooks/usePriceList';
import { ActionRow } from '../common/ActionRow';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ConfirmDialog } from '../common/ConfirmDialog';

/** Copies the whole price list between the open project and the defaults in Settings. */
export const DefaultPriceActions = memo(function DefaultPriceActions(): ReactElement {
  const { t } = useTranslation();
  const projectPrices = useProjectPrices();
  const defaultPrices = useDefaultPrices();
  const [pendingAction, setPendingAction] = useState<'apply' | 'save' | null>(null);

  function copyPrices(): void {
    if (pendingAction === 'apply')
      projectPrices.editPrices(updatePriceList(defaultPrices.priceList));
    else defaultPrices.editPrices(updatePriceList(projectPrices.priceList));
    setPendingAction(null);
  }

  if (JSON.stringify(projectPrices.priceList) === JSON.stringify(defaultPrices.priceList))
    return (
      <AppText variant="caption" color="textSecondary">
        {t('cost.defaults.inUse')}
      </AppText>
    );

  return (
    <Card>
      <ActionRow
        icon="content-save-outline"
        label={t('cost.defaults.save')}
        onPress={() => setPendingAction('save')}
      />
      <ActionRow
        icon="restore"
        label={t('cost.defaults.apply')}
        onPress={() => setPendingAction('apply')}
      />
      {pendingAction && (
        <ConfirmDialog
          title={t(`cost.defaults.${pendingAction}`)}
          message={t(`cost.defaults.${pendingAction}Message`)}
          confirmLabel={t('common.replace')}
          onConfirm={copyPrices}
          onCancel={() => setPendingAction(null)}
        />
      )}
    </Card>
  );
});
