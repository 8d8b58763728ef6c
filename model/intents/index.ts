import {requireValue} from '../../src/utils/collections';
import {FRAGMENTS} from './fragments';
import {TEMPLATES} from './templates';

export interface IntentExample {
  text: string;
  intent: string;
}

const EXAMPLES_PER_INTENT = 600;
const FRAGMENT_REFERENCE = /<(\w+)>/;
const INNERMOST_CHOICE = /\(([^()]*)\)/;

function pickItem(items: string[], random: () => number): string {
  return items[Math.floor(random() * items.length)] ?? '';
}

function expandTemplate(template: string, random: () => number): string {
  const expanded = template
    .replace(INNERMOST_CHOICE, (_, options: string) => pickItem(options.split('|'), random))
    .replace(FRAGMENT_REFERENCE, (_, name: string) =>
      requireValue(FRAGMENTS[name], `The fragment ${name}`),
    );
  return expanded === template
    ? template.replace(/\s+/g, ' ').trim()
    : expandTemplate(expanded, random);
}

/**
 * Returns the same number of paraphrases for every intent, in the form in which the assistant
 * passes a question to the model: lower case, with placeholders for periods and names.
 */
export function generateIntentExamples(random: () => number): IntentExample[] {
  return Object.entries(TEMPLATES).flatMap(([intent, templates]) =>
    Array.from({length: EXAMPLES_PER_INTENT}, (_, index) => ({
      text: expandTemplate(`<opening> ${templates[index % templates.length]} <closing>`, random),
      intent,
    })),
  );
}
