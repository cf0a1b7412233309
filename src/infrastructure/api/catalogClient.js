import axios from 'axios';
import once from 'lodash/once';
import * as z from 'zod';

import { scheduler } from '../services/scheduler';
import { zCatalogResponse, zPart } from './generated/schemas';

const DEFAULT_TIMEOUT_MS = 10_000;

// The parts are validated one by one, so that a large response does not block a frame.
const zEnvelope = zCatalogResponse.extend({ parts: z.custom(Array.isArray) });
const getCompiledPartSchema = once(() => z.compile(zPart));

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

async function requestChanges({ baseUrl, timeoutMs, updatedAfter }) {
  // A signal bounds the whole request. axios's `timeout` restarts with each chunk in some adapters.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await axios.get('/catalog/parts', {
      baseURL: baseUrl,
      params: { updatedAfter },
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

export async function parseCatalogResponse(body) {
  try {
    const envelope = zEnvelope.parse(body);
    return {
      ...envelope,
      parts: await scheduler.mapInTimeSlices(envelope.parts, (part) => getCompiledPartSchema().parse(part)),
    };
  } catch (error) {
    throw new CatalogRequestError('malformed', error);
  }
}

export function createCatalogClient({ baseUrl, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  /**
   * Rejects with a CatalogRequestError.
   * @returns {Promise<import('./generated/types').components['schemas']['CatalogResponse']>}
   */
  async function fetchCatalogChanges(updatedAfter) {
    if (!baseUrl) {
      throw new CatalogRequestError('notConfigured');
    }
    return parseCatalogResponse(await requestChanges({ baseUrl, timeoutMs, updatedAfter }));
  }

  return { fetchCatalogChanges };
}
