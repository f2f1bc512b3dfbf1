import { parseField } from '@kantari/core';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import {
  BottomBar,
  Button,
  DoubleTapGuard,
  FormScreen,
  Notice,
  ScreenHeader,
  StatusChip,
} from '../../../components';
import { useFormat, useTranslation } from '../../../translations';
import { useIsCompact } from '../../../utils/useIsCompact';
import DiscardGuard from '../../shared/discardGuard';
import ProducerRow from '../../shared/producerRow';

/**
 * @typedef {object} StepProps
 * @property {import('../../../redux/selectors/drafts').DraftDetails} details
 * @property {object} headerProps For the ScreenHeader.
 * @property {string} submitLabel
 * @property {(values: object) => Promise<void>} onSubmit
 * @property {(changes: object) => void} [onValidChange] Saves each valid change. Without it, leaving
 *   the screen with changes asks first.
 */

/**
 * The frame of the product and transport steps.
 * @param {StepProps & {form: import('react-hook-form').UseFormReturn, schemas: object, children: import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
const StepForm = ({
  details: { draft, producer },
  headerProps,
  submitLabel,
  onSubmit,
  onValidChange,
  form,
  schemas,
  children,
}) => {
  const { t } = useTranslation();
  const { formatLongDayMonth } = useFormat();
  const isCompact = useIsCompact();

  const handleChange = useEffectEvent(({ name, values }) => {
    if (!name) return;
    const { value, error } = parseField(schemas[name], values[name]);
    if (!error) onValidChange?.({ [name]: value });
  });
  useEffect(() => form.subscribe({ formState: { values: true }, callback: handleChange }), [form]);

  // "Start weighing" appears where "Next" was.
  const footer = (
    <DoubleTapGuard>
      <BottomBar row>
        <Button
          variant="secondary"
          label={t('common.back')}
          aria-label={t('weighing.previousStep')}
          onPress={headerProps.onBack}
          className="grow"
        />
        <Button
          label={submitLabel}
          onPress={form.handleSubmit((values) => onSubmit(values))}
          className="shrink grow-[4]"
        />
      </BottomBar>
    </DoubleTapGuard>
  );

  return (
    <FormScreen header={<ScreenHeader {...headerProps} />} footer={footer} padded={false}>
      <ProducerRow
        producer={producer}
        badge={
          <StatusChip icon="sprout-outline" label={t(`common.vatStatuses.${producer.vatStatus}`)} />
        }
      />
      {/* On a small phone the notice goes last, so that both tare weights stay in view. */}
      <View className={`gap-4 p-5 ${isCompact ? 'flex-col-reverse' : ''}`}>
        {draft.prefilledFromDay !== null && draft.step !== 'weighing' && (
          <Notice
            icon="history"
            message={t('weighing.prefilled', { day: formatLongDayMonth(draft.prefilledFromDay) })}
          />
        )}
        <View className="gap-4">{children}</View>
      </View>
      {!onValidChange && <DiscardGuard control={form.control} />}
    </FormScreen>
  );
};

export default StepForm;
