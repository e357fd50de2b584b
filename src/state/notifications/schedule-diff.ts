import type { Instant } from '../../domain/time/instant';
import type { LocalNotification } from '../../services';

interface ScheduleDiff {
  obsolete: LocalNotification[];
  /** The expected notifications that are not pending, or are pending with other text. */
  missing: LocalNotification[];
}

function isSameDelivery(first: LocalNotification, second: LocalNotification): boolean {
  return first.id === second.id && first.deliveryInstant === second.deliveryInstant;
}

function isSameNotification(first: LocalNotification, second: LocalNotification): boolean {
  return (
    isSameDelivery(first, second) && first.title === second.title && first.body === second.body
  );
}

/** A pending notification that is due at now is never obsolete: the system may deliver it late. */
export function diffSchedule(
  pending: LocalNotification[],
  expected: LocalNotification[],
  now: Instant,
): ScheduleDiff {
  return {
    obsolete: pending.filter(
      (notification) =>
        notification.deliveryInstant > now &&
        !expected.some((other) => isSameDelivery(notification, other)),
    ),
    missing: expected.filter(
      (notification) => !pending.some((other) => isSameNotification(notification, other)),
    ),
  };
}
