import { alerts } from './en/alerts';
import { almanac } from './en/almanac';
import { analysis } from './en/analysis';
import { astrology } from './en/astrology';
import { backup } from './en/backup';
import { chapters } from './en/chapters';
import { chart } from './en/chart';
import { common } from './en/common';
import { day } from './en/day';
import { device } from './en/device';
import { factors } from './en/factors';
import { glossary } from './en/glossary';
import { horas } from './en/horas';
import { journal } from './en/journal';
import { location } from './en/location';
import { method } from './en/method';
import { navigation } from './en/navigation';
import { notifications } from './en/notifications';
import { now } from './en/now';
import { plan } from './en/plan';
import { privacy } from './en/privacy';
import { profile } from './en/profile';
import { recovery } from './en/recovery';
import { sadeSati } from './en/sade-sati';
import { settings } from './en/settings';
import { share } from './en/share';
import { validator } from './en/validator';

export const ENGLISH_RESOURCES = {
  alerts,
  almanac,
  analysis,
  astrology,
  backup,
  chapters,
  chart,
  common,
  day,
  device,
  factors,
  glossary,
  horas,
  journal,
  location,
  method,
  navigation,
  notifications,
  now,
  plan,
  privacy,
  profile,
  recovery,
  sadeSati,
  settings,
  share,
  validator,
} as const;
