import { astrology } from './en/astrology';
import { common } from './en/common';
import { device } from './en/device';
import { factors } from './en/factors';
import { glossary } from './en/glossary';
import { horas } from './en/horas';
import { location } from './en/location';
import { navigation } from './en/navigation';
import { now } from './en/now';
import { profile } from './en/profile';
import { recovery } from './en/recovery';

export const ENGLISH_RESOURCES = {
  astrology,
  common,
  device,
  factors,
  glossary,
  horas,
  location,
  navigation,
  now,
  profile,
  recovery,
} as const;
