import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import type { Profile } from '../database/profile';
import { formatCoordinates, formatUtcOffset, joinDetails } from '../i18n/format';
import { t } from '../i18n/i18n';
import { useTimeFormatter } from '../state/time-formatter';
import { ListCard } from '../ui/card';
import { Icon } from '../ui/icon';
import { Column } from '../ui/layout';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { formatBirthDateTime } from './format-birth';

interface BirthDetailsChoiceProps {
  storedProfile: Profile;
  backupProfile: Profile;
  replacesProfile: boolean;
  onChange(replacesProfile: boolean): void;
}

/** Asks whether a backup's birth details replace the different ones that are stored. */
export function BirthDetailsChoice({
  storedProfile,
  backupProfile,
  replacesProfile,
  onChange,
}: BirthDetailsChoiceProps): ReactElement {
  const question = t('backup.conflict.question');
  return (
    <Column role="radiogroup" aria-label={question} gap="sm">
      <Text variant="bodyStrong">{question}</Text>
      <ListCard>
        <ProfileOption
          label={t('backup.conflict.keep')}
          profile={storedProfile}
          isSelected={!replacesProfile}
          onPress={() => onChange(false)}
        />
        <ProfileOption
          label={t('backup.conflict.replace')}
          profile={backupProfile}
          isSelected={replacesProfile}
          onPress={() => onChange(true)}
        />
      </ListCard>
    </Column>
  );
}

interface ProfileOptionProps {
  label: string;
  profile: Profile;
  isSelected: boolean;
  onPress(): void;
}

function ProfileOption({ label, profile, isSelected, onPress }: ProfileOptionProps): ReactElement {
  const timeFormatter = useTimeFormatter();
  const { name, birth } = profile;
  const timeDetails = joinDetails([
    name,
    formatBirthDateTime(birth, timeFormatter),
    birth.utcOffsetSeconds !== null && formatUtcOffset(birth.utcOffsetSeconds),
  ]);
  const cityDetails = joinDetails([birth.city.name, formatCoordinates(birth.city)]);
  return (
    <Touchable
      role="radio"
      aria-label={`${label}, ${timeDetails}, ${cityDetails}`}
      aria-checked={isSelected}
      hasHaptic
      onPress={onPress}
    >
      <ListRow
        title={label}
        subtitle={`${timeDetails}\n${cityDetails}`}
        leading={
          <Icon
            source={isSelected ? CircleCheck : Circle}
            size={22}
            color={isSelected ? 'accent' : 'textSecondary'}
          />
        }
      />
    </Touchable>
  );
}
