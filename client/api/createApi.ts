import { authEndpoints, type Tokens } from "@outlend/shared/contracts/auth";
import {
  fillPath,
  type Endpoint,
  type FilesOf,
  type RequestOf,
  type ResponseOf,
} from "@outlend/shared/contracts/endpoint";
import { onlineManager } from "@tanstack/react-query";
import axios, { type AxiosProgressEvent, type AxiosRequestConfig } from "axios";
import type { Services } from "@/services/services";
import { useSignInStore } from "@/stores/signIn";
import { ApiError, toApiError } from "./ApiError";
import { withRetryKey } from "./retryKey";
import { startTimeLimit } from "./timeLimit";

interface CallOptions {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
}

interface AnyRequest extends CallOptions {
  params?: Record<string, unknown>;
  query?: unknown;
  headers?: Record<string, string>;
  body?: unknown;
  files?: Record<string, string>;
}

export interface Api {
  /** Rejects with an ApiError. `files` holds photos as the camera service gives them. */
  call<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E> & FilesOf<E, string> & CallOptions,
  ): Promise<ResponseOf<E>>;
}

const currentTokens = (): Tokens | null => useSignInStore.getState().tokens;

const isUnauthenticated = (error: unknown): boolean =>
  error instanceof ApiError && error.code === "unauthenticated";

export function createApi({ apiUrl, camera, secureStorage }: Services): Api {
  // `indexes: null` repeats a list's name, as in size=8&size=10.
  const http = axios.create({
    baseURL: apiUrl,
    paramsSerializer: { indexes: null },
  });
  let refreshing: Promise<void> | undefined;

  async function toForm(files: Record<string, string>): Promise<AxiosRequestConfig> {
    const data = new FormData();
    for (const [name, photo] of Object.entries(files)) {
      data.append(name, await camera.toFormPart(photo));
    }
    return { data, headers: { "Content-Type": "multipart/form-data" } };
  }

  async function send<Result>(endpoint: Endpoint, request: AnyRequest): Promise<Result> {
    const content = request.files ? await toForm(request.files) : { data: request.body };
    const tokens = currentTokens();
    const timeLimit = startTimeLimit(request.signal);
    function onUploadProgress({ progress = 0 }: AxiosProgressEvent): void {
      timeLimit.restart();
      request.onProgress?.(progress);
    }

    try {
      const response = await http.request<Result>({
        method: endpoint.method,
        url: fillPath(endpoint.path, request.params),
        params: request.query,
        data: content.data,
        headers: {
          ...content.headers,
          ...request.headers,
          Authorization: tokens && `Bearer ${tokens.accessToken}`,
        },
        signal: timeLimit.signal,
        onUploadProgress: request.files && onUploadProgress,
      });
      onlineManager.setOnline(true);
      return response.data;
    } catch (error) {
      if (request.signal?.aborted) throw error;
      const failure = toApiError(error);
      if (failure.code === "offline") onlineManager.setOnline(false);
      throw failure;
    } finally {
      timeLimit.stop();
    }
  }

  async function refresh(stale: Tokens, retryKey: string): Promise<void> {
    const body = { refreshToken: stale.refreshToken, retryKey };
    const tokens = await send<Tokens>(authEndpoints.refresh, { body }).catch((error: unknown) => {
      // Only a refusal signs out. A dropped connection doesn't.
      if (isUnauthenticated(error)) return null;
      throw error;
    });
    if (currentTokens() === stale) useSignInStore.getState().setTokens(tokens);
  }

  /** Replaces tokens that the server turned down, or signs out. Callers share one refresh. */
  async function renewTokens(stale: Tokens): Promise<void> {
    if (currentTokens() !== stale) return;
    refreshing ??= withRetryKey(secureStorage, (retryKey) => refresh(stale, retryKey)).finally(
      () => (refreshing = undefined),
    );
    await refreshing;
  }

  async function call<Result>(endpoint: Endpoint, request: AnyRequest): Promise<Result> {
    const tokens = currentTokens();
    try {
      return await send(endpoint, request);
    } catch (error) {
      if (!tokens || !isUnauthenticated(error)) throw error;
      await renewTokens(tokens);
      if (!currentTokens()) throw error;
      return sendOrSignOut(endpoint, request);
    }
  }

  /** A call gets one refresh. If even new tokens are turned down, the sign-in is over. */
  async function sendOrSignOut<Result>(endpoint: Endpoint, request: AnyRequest): Promise<Result> {
    const tokens = currentTokens();
    try {
      return await send(endpoint, request);
    } catch (error) {
      if (isUnauthenticated(error) && currentTokens() === tokens) {
        useSignInStore.getState().setTokens(null);
      }
      throw error;
    }
  }

  return { call: (endpoint, request) => call(endpoint, request as AnyRequest) };
}
