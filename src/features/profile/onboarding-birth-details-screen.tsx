import type { ReactElement } from 'react';

import { t } from '../../i18n/i18n';
import { Text } from '../../ui/text';
import { BirthDetailsForm } from './birth-details-form';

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
