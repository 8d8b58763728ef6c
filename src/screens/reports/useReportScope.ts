import {usePreference} from '../../context/usePreference';
import {Period, parsePeriod, serialisePeriod} from '../../services/reports/periods';
import type {Basis} from '../../types';

interface ReportScope {
  period: Period;
  basis: Basis;
  isLoaded: boolean;
  setPeriod(period: Period): Promise<void>;
  setBasis(basis: Basis): Promise<void>;
}

/** Returns the period and the basis, which all reports share and the device remembers. */
export function useReportScope(): ReportScope {
  const [periodText, setPeriodText] = usePreference('reportPeriod');
  const [basisText, setBasis] = usePreference('reportBasis');
  return {
    period: parsePeriod(periodText ?? '') ?? 'sixMonths',
    basis: basisText === 'accrual' ? 'accrual' : 'cash',
    isLoaded: periodText !== undefined && basisText !== undefined,
    setPeriod: period => setPeriodText(serialisePeriod(period)),
    setBasis,
  };
}
