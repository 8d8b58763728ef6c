import {useEffect, useState} from 'react';
import {useReferenceData} from '../../../context/BusinessContext';
import {StatementSource, convertSample} from '../../../services/imports/readStatement';
import type {ParseSettings, Statement} from '../../../services/imports/statement';

/** Returns the file's first rows as `settings` read them. `settings` must keep its identity. */
export function useSampleStatement(
  source: StatementSource,
  settings: ParseSettings,
): Statement | null {
  const {currency} = useReferenceData().business;
  const [sample, setSample] = useState<Statement | null>(null);
  useEffect(() => {
    let isCurrent = true;
    convertSample(source, settings, currency).then(statement => isCurrent && setSample(statement));
    return () => {
      isCurrent = false;
    };
  }, [source, settings, currency]);
  return sample;
}
