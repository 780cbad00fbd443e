import {z} from 'zod';
import {LIMITS} from '../limits';
import {withMessage} from '../validationMessages';

const MAX_TOKEN_LENGTH = 512;
const MIN_NONZERO_DEGREES = 1e-15;

/** Adds what ISO 8601 may omit and RFC 3339 requires: the seconds, and the offset's `:mm`. */
function toRfc3339(timestamp: string): string {
  return timestamp
    .replace(/T\d\d:\d\d(?=[Z+-])/, '$&:00')
    .replace(/[+-]\d\d$/, '$&:00')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

export const idSchema = z.guid().toLowerCase();
export const timestampSchema = z
  .string()
  .overwrite(toRfc3339)
  .check(z.iso.datetime({offset: true}))
  .refine(timestamp => Date.parse(timestamp) >= 0);
/** Printable ASCII: session tokens, push tokens, cursors and photo URLs. */
export const opaqueStringSchema = z
  .string()
  .max(MAX_TOKEN_LENGTH)
  .regex(/^[!-~]+$/);

/** PostgreSQL raises an underflow error for the haversine of an angle such as 1e-170°. */
function flushToZero(degrees: number): number {
  return Math.abs(degrees) < MIN_NONZERO_DEGREES ? 0 : degrees;
}

const latitudeSchema = z.number().min(-90).max(90).overwrite(flushToZero);
const longitudeSchema = z.number().min(-180).max(180).overwrite(flushToZero);
export const coordinatesSchema = z.object({lat: latitudeSchema, lng: longitudeSchema});
export type Coordinates = z.infer<typeof coordinatesSchema>;

const radiusIssue = withMessage('validation.radiusRange');
const radiusSchema = z
  .number(radiusIssue)
  .positive(radiusIssue)
  .max(LIMITS.radiusKm.max, radiusIssue);
export const searchAreaSchema = coordinatesSchema.extend({
  radius: radiusSchema.default(LIMITS.radiusKm.default),
});
export type SearchArea = z.infer<typeof searchAreaSchema>;

/** Parses a query-string number. Unlike `z.coerce.number`, it rejects an empty string. */
export function createQueryNumberSchema(schema: z.ZodNumber): z.ZodType<number, number> {
  return z.preprocess<unknown, z.ZodNumber, number>(
    (value: unknown) => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
    schema,
  );
}

export const queryBooleanSchema = z.union([z.boolean(), z.stringbool()]);

export const coordinatesQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
});

export const searchAreaQuerySchema = coordinatesQuerySchema.extend({
  radius: createQueryNumberSchema(radiusSchema).default(LIMITS.radiusKm.default),
});

export const pageQuerySchema = z.object({
  cursor: opaqueStringSchema.optional(),
  limit: createQueryNumberSchema(z.int().min(1).max(LIMITS.pageSize.max)).default(
    LIMITS.pageSize.default,
  ),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** A list query as a client writes it: `limit` is optional. */
export type PageRequest<Query extends {limit: number} = PageQuery> = Omit<Query, 'limit'> & {
  limit?: number;
};

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString>}> {
  return z.object({items: z.array(itemSchema), nextCursor: z.string().nullable()});
}

export const planParamsSchema = z.object({planId: idSchema});
export const userParamsSchema = z.object({userId: idSchema});
