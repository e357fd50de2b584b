import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';

import { currentCityAtom } from '../../state/location';
import { profileAtom } from '../../state/profile';
import { useServices } from '../../state/store';
import { ValidatorForm } from './validator-form';
import { type PastEvent, toPastEvent, type ValidatorFormValues } from './validator-form-values';
import { ValidatorResult } from './validator-result';

/** The result replaces the form, so that it starts at the top of the screen on any phone. */
export function ValidatorScreen(): ReactElement {
  const services = useServices();
  const currentCity = useAtomValue(currentCityAtom);
  const birthCity = useAtomValue(profileAtom).birth.city;
  const [formValues, setFormValues] = useState<ValidatorFormValues>({
    date: null,
    time: '12:00',
    city: currentCity ?? birthCity,
    occurrence: 'first',
    description: '',
  });
  const [pastEvent, setPastEvent] = useState<PastEvent | null>(null);
  const [entryId, setEntryId] = useState(() => services.generateId());

  function showResult(values: ValidatorFormValues): void {
    // Unchanged values keep entryId, so that the same result is not saved twice.
    if (JSON.stringify(values) !== JSON.stringify(formValues)) {
      setEntryId(services.generateId());
    }
    setFormValues(values);
    setPastEvent(toPastEvent(values));
  }

  return pastEvent === null ? (
    <ValidatorForm defaultValues={formValues} onSubmit={showResult} />
  ) : (
    <ValidatorResult pastEvent={pastEvent} entryId={entryId} onChange={() => setPastEvent(null)} />
  );
}
