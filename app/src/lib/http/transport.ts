import { serverTimeHeader, type HttpRequest } from '@live-topic-voting/contract';
import axios, { AxiosError, type AxiosResponse } from 'axios';
import { noteServerTime } from '~/lib/clock';
import { recheckConnectivity } from '~/lib/connectivity';
import { serverUrl } from '~/lib/server-url';
import { ApiError } from './api-error';

export interface CallOptions {
  /** The same key on a retried write creates nothing twice. */
  idempotencyKey?: string;
  signal?: AbortSignal;
  /** For a call that is known to outlast the usual 15 seconds. */
  timeoutMs?: number;
  token?: string;
}

const client = axios.create({
  timeout: 15_000,
  transitional: { clarifyTimeoutError: true },
  validateStatus: null,
});

/** Resolves to our server's reply, whatever its status. */
export async function exchange(
  { method, path, body, file }: HttpRequest,
  { idempotencyKey, signal, timeoutMs, token }: CallOptions,
): Promise<AxiosResponse<unknown>> {
  const askedAt = Date.now();
  const response = await client
    .request<unknown>({
      method,
      url: serverUrl() + path,
      data: file ?? body,
      headers: {
        'Idempotency-Key': idempotencyKey,
        Authorization: token && `Bearer ${token}`,
        ...(file !== undefined && { 'Content-Type': 'application/octet-stream' }),
      },
      signal,
      timeout: timeoutMs,
    })
    .catch((error: unknown) => {
      if (error instanceof AxiosError && !axios.isCancel(error as unknown)) return error;
      throw error;
    });

  if (!(response instanceof AxiosError)) {
    // Without this header the reply is a captive portal's or a proxy's, and its status means nothing.
    const serverTime = Number(response.headers[serverTimeHeader]);
    if (serverTime > 0) {
      noteServerTime(serverTime, askedAt);
      return response;
    }
  }
  recheckConnectivity();
  const timedOut = response instanceof AxiosError && response.code === AxiosError.ETIMEDOUT;
  throw ApiError.from(timedOut ? 'timeout' : 'offline');
}
