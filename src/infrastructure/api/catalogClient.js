import axios from 'axios';
import * as z from 'zod';

import { scheduler } from '../services/scheduler';
import { zCatalogResponse } from './generated/schemas';
import { zReceivedPart } from './receivedPart';

const DEFAULT_TIMEOUT_MS = 10_000;

// The parts are validated one by one, so that a large response does not block a frame.
const zEnvelope = zCatalogResponse.extend({
  parts: z.custom((parts) => Array.isArray(parts) && parts.every((part) => typeof part?.id === 'string')),
});

export class CatalogRequestError extends Error {
  /** @param {'notConfigured' | 'timeout' | 'network' | 'badStatus' | 'malformed'} kind */
  constructor(kind, cause) {
    super(`Catalog request failed: kind=${kind}`, { cause });
    this.name = 'CatalogRequestError';
    this.kind = kind;
  }
}

function getFailureKind(error, timeoutSignal) {
  if (timeoutSignal.aborted) {
    return 'timeout';
  }
  // A connection that drops during the body leaves a response with status 200.
  return error.response && error.response.status !== 200 ? 'badStatus' : 'network';
}

async function requestChanges({ baseUrl, timeoutMs, revision, updatedAfter }) {
  // A signal bounds the whole request. axios's `timeout` restarts with each chunk in some adapters.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await axios.get('/catalog/parts', {
      baseURL: baseUrl,
      params: { updatedAfter, includeUnpriced: true, revision },
      signal: controller.signal,
      validateStatus: (status) => status === 200,
      // React Native sends cookies by default, and one set by a CDN would identify the device.
      withCredentials: false,
    });
    return response.data;
  } catch (error) {
    throw new CatalogRequestError(getFailureKind(error, controller.signal), error);
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves to the response with the `parts` that this app can read, and the ids of the others as `skippedIds`. */
export async function parseCatalogResponse(body) {
  const { data: envelope, error } = zEnvelope.safeParse(body);
  if (error) {
    throw new CatalogRequestError('malformed', error);
  }
  const parts = await scheduler.mapInTimeSlices(envelope.parts, (part) => zReceivedPart.safeParse(part).data);
  return {
    ...envelope,
    parts: parts.filter(Boolean),
    skippedIds: envelope.parts.filter((_, index) => !parts[index]).map((part) => part.id),
  };
}

export function createCatalogClient({ baseUrl, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  /**
   * Rejects with a CatalogRequestError.
   * @returns {Promise<import('./generated/types').components['schemas']['CatalogResponse'] & { skippedIds: string[] }>}
   */
  async function fetchCatalogChanges({ revision, updatedAfter }) {
    if (!baseUrl) {
      throw new CatalogRequestError('notConfigured');
    }
    return parseCatalogResponse(await requestChanges({ baseUrl, timeoutMs, revision, updatedAfter }));
  }

  return { fetchCatalogChanges };
}
