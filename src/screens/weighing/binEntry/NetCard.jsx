import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText, BottomSheet, Button, Icon } from '../../../components';
import { useFormat, useTranslation } from '../../../translations';
import FormError from '../../shared/formError';
import FormTextField from '../../shared/formTextField';
import { useFormSubmit } from '../../shared/hooks/useFormSubmit';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';
import { CONTAINER_TARE_SCHEMAS, formatContainerTareInput } from '../containerTareInput';

/**
 * Shows tare and net. Pressing it changes the pallet or bin weight of this bin alone.
 * @param {{values: import('./entryValues').EntryValues, onSave: (containerTareKg: number) => Promise<void>}} props
 * @returns {import('react').ReactNode}
 */
const NetCard = ({ values: { containerTareKg, tareKg, netKg, error }, onSave }) => {
  const { t, language } = useTranslation();
  const { formatKg } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const form = useSchemaForm(CONTAINER_TARE_SCHEMAS, { containerTareKg: '' });

  const openSheet = () => {
    form.reset({ containerTareKg: formatContainerTareInput(containerTareKg, language) });
    setIsSheetOpen(true);
  };

  const { submit: submitForm } = useFormSubmit(form, async (values) => {
    await onSave(values.containerTareKg ?? 0);
    setIsSheetOpen(false);
  });

  return (
    <>
      <Pressable
        role="button"
        onPress={openSheet}
        className="min-h-12 flex-row items-center gap-2 rounded-md bg-card px-4 py-1 active:opacity-70"
      >
        <View className="flex-1">
          <AppText variant="detail" color="textSecondary">
            {t('weighing.tareWeight', { weight: formatKg(tareKg, 1) })}
          </AppText>
          <View className="flex-row items-center gap-1">
            <AppText variant="caption" weight="bold" className="shrink underline">
              {containerTareKg > 0
                ? t('weighing.containerWeight', { weight: formatKg(containerTareKg) })
                : t('weighing.noContainer')}
            </AppText>
            <Icon name="pencil-outline" size={14} />
          </View>
        </View>
        <View className="items-end">
          <AppText variant="tab" color="textSecondary" className="-mb-0.5">
            {t('common.net')}
          </AppText>
          <AppText variant="heading" tabular>
            {error ? '–' : formatKg(netKg, 1)}
          </AppText>
        </View>
      </Pressable>
      <BottomSheet
        visible={isSheetOpen}
        title={t('weighing.containerTareTitle')}
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label={t('common.save')} onPress={submitForm} />}
      >
        <FormTextField
          control={form.control}
          name="containerTareKg"
          label={t('weighing.containerTare')}
          hint={t('weighing.containerTareHint')}
          suffix={t('common.kg')}
          keyboardType="decimal-pad"
          placeholder="0"
          onSubmitEditing={submitForm}
        />
        <FormError control={form.control} />
      </BottomSheet>
    </>
  );
};

export default NetCard;
