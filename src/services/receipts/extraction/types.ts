import type {DateOrder} from '../../../platform/locale';
import type {IsoDate} from '../../../utils/dates';
import type {Box} from '../../../utils/geometry';

export interface ExtractedField<Value> {
  value: Value;
  /** 0 to 1, derived from the evidence on the receipt. */
  confidence: number;
  box: Box;
}

/** A field that was not found is null. Amounts are in minor units. */
export interface ExtractedReceipt {
  merchant: ExtractedField<string> | null;
  date: ExtractedField<IsoDate> | null;
  total: ExtractedField<number> | null;
  tax: ExtractedField<number> | null;
}

export interface ExtractionOptions {
  currency: string;
  /** Decides a numeric date that is valid in both orders. */
  dateOrder: DateOrder;
  today: IsoDate;
}
