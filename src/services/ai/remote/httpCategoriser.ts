import axios from 'axios';
import {
  RemoteCategoriser,
  RemoteCategoriserError,
  RemoteFailure,
} from '../../../platform/remoteCategoriser';
import {createRequestBody, createRequestHeaders, parseReply} from './protocol';
import {VENDORS, Vendor} from './vendors';

export const REMOTE_TIMEOUT_MS = 10_000;

interface HttpCategoriserOptions {
  getUrl?: (vendor: Vendor) => string;
  timeoutMs?: number;
}

function getFailure(error: unknown): RemoteFailure {
  if (axios.isCancel(error)) {
    return 'timeout';
  }
  const status = (axios.isAxiosError(error) && error.response?.status) || 0;
  if (status === 401 || status === 403) {
    return 'unauthorised';
  }
  if (status === 429) {
    return 'rateLimited';
  }
  return status >= 400 && status < 500 ? 'rejected' : 'unavailable';
}

export function createHttpCategoriser({
  getUrl = vendor => vendor.url,
  timeoutMs = REMOTE_TIMEOUT_MS,
}: HttpCategoriserOptions = {}): RemoteCategoriser {
  return {
    async categorise(payee, categoryNames, provider) {
      // On iOS, axios's own timeout limits only the idle time, not the whole call.
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      try {
        const {data} = await axios.post(
          getUrl(VENDORS[provider.vendorId]),
          createRequestBody(payee, categoryNames, provider),
          {
            headers: createRequestHeaders(provider),
            signal: controller.signal,
            withCredentials: false,
          },
        );
        return parseReply(data);
      } catch (error) {
        throw new RemoteCategoriserError(getFailure(error));
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
