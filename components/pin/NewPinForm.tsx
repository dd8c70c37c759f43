import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useTranslation } from '@/hooks/preferences-provider';
import { newPinSchema, pinSchema } from '@/services/pin/pin-rules';

import { PinForm } from './PinForm';

/** Asks for a new PIN twice. */
export function NewPinForm({ onSubmit }: { onSubmit: (pin: string) => Promise<void> | void }): ReactElement {
  const { t } = useTranslation();
  const [chosenPin, setChosenPin] = useState<string | null>(null);
  const step = chosenPin === null ? 'choose' : 'confirm';

  const submitPin = async (pin: string): Promise<string | void> => {
    if (chosenPin === null) return setChosenPin(pin);
    return pin === chosenPin ? onSubmit(pin) : t('pin.errors.mismatch');
  };

  return (
    <PinForm
      key={step}
      icon={step === 'choose' ? 'key' : 'check'}
      title={t(`pin.${step}.title`)}
      description={t(`pin.${step}.description`)}
      schema={step === 'choose' ? newPinSchema : pinSchema}
      onSubmit={submitPin}
      footer={
        <Button
          variant="text"
          label={t('pin.startOver')}
          disabled={step === 'choose'}
          onPress={() => setChosenPin(null)}
        />
      }
    />
  );
}
