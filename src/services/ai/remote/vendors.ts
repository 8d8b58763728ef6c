import {VENDOR_IDS, VendorId} from '../../../platform/remoteCategoriser';

export interface Vendor {
  name: string;
  /** `messages` is Anthropic's API; `chatCompletions` is OpenAI's, which the others also offer. */
  protocol: 'chatCompletions' | 'messages';
  url: string;
  defaultModelName: string;
  /** Further fields of the request body. */
  requestOptions?: object;
  keyPattern: RegExp;
}

export const VENDORS: Record<VendorId, Vendor> = {
  openai: {
    name: 'OpenAI',
    protocol: 'chatCompletions',
    url: 'https://api.openai.com/v1/chat/completions',
    defaultModelName: 'gpt-5.4-mini',
    keyPattern: /^sk-(proj-|svcacct-|[A-Za-z0-9]{48}$)/,
  },
  anthropic: {
    name: 'Anthropic',
    protocol: 'messages',
    url: 'https://api.anthropic.com/v1/messages',
    defaultModelName: 'claude-haiku-4-5',
    keyPattern: /^sk-ant-/,
  },
  gemini: {
    name: 'Google Gemini',
    protocol: 'chatCompletions',
    url: 'https://generativelanguage.googleapis.com/v1beta/openai/chat/completions',
    defaultModelName: 'gemini-flash-lite-latest',
    keyPattern: /^(AIza|AQ\.)/,
  },
  deepseek: {
    name: 'DeepSeek',
    protocol: 'chatCompletions',
    url: 'https://api.deepseek.com/chat/completions',
    defaultModelName: 'deepseek-flash',
    // Its default, long reasoning, can outlast the timeout.
    requestOptions: {thinking: {type: 'disabled'}},
    keyPattern: /^sk-[0-9a-f]{32}$/,
  },
  openrouter: {
    name: 'OpenRouter',
    protocol: 'chatCompletions',
    url: 'https://openrouter.ai/api/v1/chat/completions',
    defaultModelName: 'anthropic/claude-haiku-4.5',
    keyPattern: /^sk-or-/,
  },
};

/** Returns the vendor whose keys have the form of `apiKey`. With null, the user must choose. */
export function detectVendor(apiKey: string): VendorId | null {
  return VENDOR_IDS.find(id => VENDORS[id].keyPattern.test(apiKey.trim())) ?? null;
}
