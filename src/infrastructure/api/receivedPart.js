import mapValues from 'lodash/mapValues';
import * as z from 'zod';

import { zPart } from './generated/schemas';

function relaxNullableFields(shape) {
  return mapValues(shape, (schema) => (schema instanceof z.ZodNullable ? schema.catch(null) : schema));
}

function createReceivedPartSchema({ shape }) {
  return z.object({
    ...relaxNullableFields(shape),
    // An unreadable price must not pass for an unknown one.
    priceJpy: shape.priceJpy,
    priceDate: shape.priceDate,
    specs: z.object(relaxNullableFields(shape.specs.shape)),
  });
}

/** A part from a server that may be newer than the app: an optional value that is missing or unknown reads as null. */
export const zReceivedPart = z.discriminatedUnion('category', zPart.options.map(createReceivedPartSchema));
