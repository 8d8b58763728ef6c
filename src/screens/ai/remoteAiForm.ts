import {z} from 'zod';
import {VENDOR_IDS} from '../../platform/remoteCategoriser';

/** Anything else is not a valid HTTP header value. */
const PRINTABLE_ASCII = /^[!-~]*$/;

export const remoteAiFormSchema = z.object({
  isEnabled: z.boolean(),
  apiKey: z
    .string()
    .trim()
    .min(1, 'Paste the key from your AI provider.')
    .regex(PRINTABLE_ASCII, 'A key has no spaces or accents. Paste it again.'),
  vendorId: z.enum(VENDOR_IDS).nullable().pipe(z.enum(VENDOR_IDS, 'Choose who issued this key.')),
  modelName: z.string().trim().min(1, 'Enter the name of a model.'),
});

export type RemoteAiFormValues = z.input<typeof remoteAiFormSchema>;
export type RemoteAiFormResult = z.output<typeof remoteAiFormSchema>;
