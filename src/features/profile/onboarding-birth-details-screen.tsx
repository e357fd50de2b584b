import type { ReactElement } from 'react';

import { BirthDetailsForm } from './birth-details-form';
import { t } from '../../i18n/i18n';
import { Text } from '../../ui/text';

export function OnboardingBirthDetailsScreen(): ReactElement {
  return (
    <BirthDetailsForm
      submitLabel={t('profile.saveAndContinue')}
      introduction={
        <Text role="heading" variant="title">
          {t('profile.title')}
        </Text>
      }
    />
  );
}
