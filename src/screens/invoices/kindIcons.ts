import type {IconName} from '../../components/Icon';
import type {DocumentKind} from '../../types/invoices';
import {PALETTE} from '../../utils/palette';

export const KIND_ICONS: Record<DocumentKind, {icon: IconName; color: string}> = {
  invoice: {icon: 'file-document-outline', color: PALETTE.blue},
  creditNote: {icon: 'file-undo-outline', color: PALETTE.orange},
  quote: {icon: 'file-sign', color: PALETTE.purple},
  repeating: {icon: 'repeat', color: PALETTE.teal},
};
