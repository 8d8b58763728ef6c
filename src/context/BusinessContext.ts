import {useContext} from 'react';
import type {ReferenceData} from '../services/settings/referenceData';
import type {Formatter} from '../utils/formatter';
import {createRequiredContext} from './createRequiredContext';

/** The business, accounts, categories and tax codes. Its value is null before setup. */
export const [ReferenceDataContext, useReferenceData] =
  createRequiredContext<ReferenceData>('ReferenceDataContext');

export const [FormatterContext, useFormatter] =
  createRequiredContext<Formatter>('FormatterContext');

export function useIsSetUp(): boolean {
  return useContext(ReferenceDataContext) !== null;
}
