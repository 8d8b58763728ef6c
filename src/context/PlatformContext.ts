import type {DevicePlatform} from '../platform';
import {IsoDate, getLocalDate} from '../utils/dates';
import {createRequiredContext} from './createRequiredContext';

export const [PlatformContext, usePlatform] =
  createRequiredContext<DevicePlatform>('PlatformContext');

export function useToday(): IsoDate {
  return getLocalDate(usePlatform().clock.getNow());
}
