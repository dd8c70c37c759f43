import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { useTranslation } from '@/hooks/preferences-provider';
import { type CoordinateAxis, parseCoordinate, splitCoordinatePair } from '@/services/prayer/coordinate-input';
import type { Coordinates } from '@/types/location';

interface CoordinatesDialogProps {
  isBusy: boolean;
  onSubmit: (coordinates: Coordinates) => void;
  onDismiss: () => void;
}

export function CoordinatesDialog({ isBusy, onSubmit, onDismiss }: CoordinatesDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { latitude: '', longitude: '' } });

  const submitForm = form.handleSubmit((values) => {
    const latitude = parseCoordinate(values.latitude, 'latitude');
    const longitude = parseCoordinate(values.longitude, 'longitude');
    if ('degrees' in latitude && 'degrees' in longitude)
      onSubmit({ latitude: latitude.degrees, longitude: longitude.degrees });
  });

  function renderField(axis: CoordinateAxis): ReactElement {
    const validateInput = (input: string): string | true => {
      const result = parseCoordinate(input, axis);
      return 'error' in result ? t(`prayer.location.${axis}.${result.error}`) : true;
    };
    return (
      <Controller
        control={form.control}
        name={axis}
        rules={{ validate: validateInput }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t(`prayer.location.${axis}.label`)}
            hint={t(`prayer.location.${axis}.hint`)}
            error={fieldState.error?.message}
            value={field.value}
            keyboardType="numeric"
            autoFocus={axis === 'latitude'}
            enterKeyHint={axis === 'latitude' ? 'next' : 'done'}
            submitBehavior="submit"
            onSubmitEditing={axis === 'latitude' ? () => form.setFocus('longitude') : submitForm}
            onChangeText={(text) => {
              // Only a paste is split: while typing, "-6.17, 1" would already count as a pair.
              const pair = text.length > field.value.length + 1 ? splitCoordinatePair(text) : null;
              if (pair) form.reset(pair);
              else field.onChange(text);
            }}
          />
        )}
      />
    );
  }

  return (
    <Dialog
      title={t('prayer.location.enterCoordinates')}
      description={t('prayer.location.coordinatesHelp')}
      action={{ label: t('common.save'), isBusy, onPress: submitForm }}
      isDismissedByBackdrop={false}
      onDismiss={onDismiss}
    >
      {renderField('latitude')}
      {renderField('longitude')}
    </Dialog>
  );
}
