import type { ReactElement } from 'react';

import { t } from '../../i18n/i18n';
import type { RootScreenProps } from '../../routes';
import { Banner } from '../../ui/banner';
import { BirthDetailsForm } from './birth-details-form';

export function BirthDetailsScreen({ navigation }: RootScreenProps<'BirthDetails'>): ReactElement {
  return (
    <BirthDetailsForm
      introduction={<Banner message={t('profile.editNote')} />}
      submitLabel={t('profile.saveChanges')}
      successMessage={t('profile.saved')}
      onSaved={navigation.goBack}
    />
  );
}
