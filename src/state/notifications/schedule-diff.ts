import { type Instant, MS_PER_HOUR } from '../../domain/time/instant';
import type { LocalNotification } from '../../services';

interface ScheduleDiff {
  obsolete: LocalNotification[];
  /** The expected notifications that are not pending, or are pending with other text. */
  missing: LocalNotification[];
}

/** Android delivers an inexact alarm up to an hour late. */
const MAXIMUM_DELIVERY_DELAY_MS = MS_PER_HOUR;

function isAwaitingLateDelivery({ deliveryInstant }: LocalNotification, now: Instant): boolean {
  return deliveryInstant <= now && now <= deliveryInstant + MAXIMUM_DELIVERY_DELAY_MS;
}

function isSameDelivery(first: LocalNotification, second: LocalNotification): boolean {
  return first.id === second.id && first.deliveryInstant === second.deliveryInstant;
}

function isSameNotification(first: LocalNotification, second: LocalNotification): boolean {
  return (
    isSameDelivery(first, second) && first.title === second.title && first.body === second.body
  );
}

export function diffSchedule(
  pending: LocalNotification[],
  expected: LocalNotification[],
  now: Instant,
): ScheduleDiff {
  return {
    obsolete: pending.filter(
      (notification) =>
        !isAwaitingLateDelivery(notification, now) &&
        !expected.some((other) => isSameDelivery(notification, other)),
    ),
    missing: expected.filter(
      (notification) => !pending.some((other) => isSameNotification(notification, other)),
    ),
  };
}
