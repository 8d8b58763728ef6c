import type {Reply} from './answer';
import type {Refusal} from './parsing/declinedError';
import type {Prompt} from './query';
import {EXAMPLE_PROMPTS} from './suggestions';

const FIXED_TEXTS: Record<Exclude<Refusal, {text: string}>['reason'], string> = {
  help: 'I answer questions about your books, and check every figure against them. For example:',
  advice: "I can't give tax, legal or accounting advice. I can show you what is in your books:",
  edit: 'I only read your books and never change them. You can ask me things like:',
  unrelated: 'I can only answer questions about your books, such as:',
  forecast: "I can't tell the future, only what is already in your books:",
  payables: "Your books record bills when you pay them, so I can't see what you owe. You can ask:",
  unclear: "I'm not sure which figure you mean, and I won't guess. Try it another way, such as:",
  unclearPeriod: "I didn't understand the period in that question. Try it another way, such as:",
  tooLong: 'That is too long for me. Ask one short question at a time, such as:',
  modelUnavailable:
    "The on-device model isn't available, so I couldn't read that. These still work:",
};

function createReply(text: string, prompts: Prompt[] = EXAMPLE_PROMPTS): Reply {
  return {status: 'unsupported', text, prompts};
}

export function describeRefusal(refusal: Refusal): Reply {
  switch (refusal.reason) {
    case 'ambiguousName':
      return createReply(`Which do you mean by “${refusal.text}”?`, refusal.choices);
    case 'unknownWords':
      return createReply(
        `I couldn't match “${refusal.text}” to a name in your books or to a period, and I won't guess. Check the spelling, or try:`,
      );
    case 'unsupportedWords':
      return createReply(
        `I can't take “${refusal.text}” into account, so I have no figure for that. You can ask:`,
      );
    case 'notCustomer':
      return createReply(`${refusal.text} has no invoices in your books. You can ask:`);
    default:
      return createReply(FIXED_TEXTS[refusal.reason]);
  }
}
