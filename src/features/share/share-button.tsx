import Share from 'lucide-react-native/icons/share';
import { type ReactElement, type RefObject, useState } from 'react';
import type { View } from 'react-native';

import { useSubmit } from '../../components/use-submit';
import { t } from '../../i18n/i18n';
import { useServices } from '../../state/store';
import { Button } from '../../ui/button';
import { IMAGE_SIZE } from './card-size';

/** Captures the view of cardRef and opens the system share sheet with the image. */
export function ShareButton({ cardRef }: { cardRef: RefObject<View | null> }): ReactElement {
  const { sharer } = useServices();
  const [isCapturing, setIsCapturing] = useState(false);
  const shareCard = useSubmit(
    async () => {
      setIsCapturing(true);
      const imageUri = await sharer
        .captureImage(cardRef, IMAGE_SIZE)
        .finally(() => setIsCapturing(false));
      await sharer.shareImage(imageUri);
    },
    { failureMessage: t('share.failed') },
  );
  return (
    <Button
      icon={Share}
      label={t(isCapturing ? 'share.rendering' : 'share.submit')}
      isBusy={isCapturing}
      onPress={shareCard}
    />
  );
}
