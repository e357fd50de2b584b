import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  type BirthDetails,
  listHistoricOffsets,
  resolveBirth,
} from '../../domain/chart/birth-details';
import { formatUtcOffset } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useTimeFormatter } from '../../state/time-formatter';
import { Banner } from '../../ui/banner';
import { ChipGroup } from '../../ui/chip-group';
import { Field } from '../../ui/field';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { SPACING } from '../../ui/theme';
import { useDisclosure } from '../../ui/use-disclosure';
import { UtcOffsetSheet } from './utc-offset-sheet';

interface UtcOffsetFieldProps {
  birth: BirthDetails;
  error?: string;
  onChange(utcOffsetSeconds: number | null): void;
}

function describeOffset(birth: BirthDetails): string {
  const resolution = resolveBirth(birth);
  if (resolution.kind === 'skipped') {
    return t('profile.offset.skipped', {
      before: formatUtcOffset(resolution.offsetBeforeSeconds),
      after: formatUtcOffset(resolution.offsetAfterSeconds),
    });
  }
  if (resolution.kind === 'repeated') {
    return t('profile.offset.changedThatDay');
  }
  const offset = formatUtcOffset(resolution.utcOffsetSeconds);
  return t(birth.utcOffsetSeconds === null ? 'profile.offset.automatic' : 'profile.offset.custom', {
    offset,
  });
}

/** Shows the offset applied to birth, with its override and any choice that history requires. */
export function UtcOffsetField(props: UtcOffsetFieldProps): ReactElement {
  const { birth, onChange } = props;
  const sheet = useDisclosure();
  return (
    <>
      <Row gap="md" style={styles.summary}>
        <Text variant="caption" color="textSecondary" style={styles.description}>
          {describeOffset(birth)}
        </Text>
        <TextButton
          label={t('profile.offset.change')}
          accessibilityLabel={t('profile.offset.changeLabel')}
          onPress={sheet.open}
        />
      </Row>
      <RepeatedTimeChoice {...props} />
      {birth.utcOffsetSeconds === null &&
        listHistoricOffsets(birth).map((historicOffset) => {
          const name = t(`profile.offset.historicNames.${historicOffset.name}`);
          return (
            <Banner
              key={name}
              message={t('profile.offset.historic', {
                name,
                offset: formatUtcOffset(historicOffset.utcOffsetSeconds),
              })}
              action={{
                label: t('profile.offset.useHistoric', { name }),
                onPress: () => onChange(historicOffset.utcOffsetSeconds),
              }}
            />
          );
        })}
      {sheet.isOpen && (
        <UtcOffsetSheet
          birth={birth}
          onClose={sheet.close}
          onSubmit={(utcOffsetSeconds) => {
            sheet.close();
            onChange(utcOffsetSeconds);
          }}
        />
      )}
    </>
  );
}

function RepeatedTimeChoice({ birth, error, onChange }: UtcOffsetFieldProps): ReactElement | null {
  const { formatClockTime } = useTimeFormatter();
  const resolution = resolveBirth({ ...birth, utcOffsetSeconds: null });
  if (resolution.kind !== 'repeated' || birth.time === null) {
    return null;
  }
  const label = t('profile.offset.repeated', { time: formatClockTime(birth.time) });
  const options = resolution.utcOffsetsSeconds.map((value, index) => ({
    value,
    label: t(index === 0 ? 'profile.offset.firstOccurrence' : 'profile.offset.secondOccurrence', {
      offset: formatUtcOffset(value),
    }),
  }));
  return (
    <Field label={label} error={error}>
      <ChipGroup
        label={label}
        options={options}
        value={birth.utcOffsetSeconds}
        onChange={onChange}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  // Reads as the hint of the city field above it.
  summary: { marginTop: -SPACING.lg, marginBottom: -SPACING.sm },
  description: { flex: 1, paddingVertical: SPACING.sm },
});
