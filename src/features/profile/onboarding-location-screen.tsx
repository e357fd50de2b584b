import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { CityPrompt } from '../../components/city-prompt';
import { useSubmit } from '../../components/use-submit';
import { t } from '../../i18n/i18n';
import { updateSettingsAtom } from '../../state/settings';
import { Screen } from '../../ui/screen';
import { TextButton } from '../../ui/text-button';

export function OnboardingLocationScreen(): ReactElement {
  const updateSettings = useSetAtom(updateSettingsAtom);
  const completeOnboarding = useSubmit(() => updateSettings({ hasCompletedOnboarding: true }));
  return (
    <Screen
      safeEdges={['top', 'bottom']}
      footer={<TextButton label={t('profile.skipLocation')} onPress={completeOnboarding} />}
    >
      <CityPrompt onChosen={completeOnboarding} />
    </Screen>
  );
}
